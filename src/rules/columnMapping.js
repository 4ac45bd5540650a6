// The mapping of a staff file's columns to fields, as `[{ field, columnIndex }]`.

export const STAFF_FIELDS = [
  'email',
  'fullName',
  'firstName',
  'lastName',
  'lastAndFirstName',
  'employeeNumber',
  'jobTitle',
  'role',
  'manager',
  'startDate',
  'entitledDays',
  'carriedDays',
  'workingDays',
  'holidayCalendar',
  'locale',
  'status',
  'endDate',
];

/** Maps a column to `field`, or to nothing if that is empty. A field has one column at most. */
export const assignColumn = (mapping, columnIndex, field) => [
  ...mapping.filter(entry => entry.columnIndex !== columnIndex && entry.field !== field),
  ...(field ? [{ field, columnIndex }] : []),
];
