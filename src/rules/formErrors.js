// Maps schema issues and server refusals to `{ fieldName: { code, params } }`.

// A schema states an error code as its message; zod's own messages are sentences.
const ERROR_CODE_PATTERN = /^[a-z][a-z0-9_]*$/;
const CODES_BY_ISSUE = { invalid_type: 'required', too_small: 'required', too_big: 'too_long' };

const getIssueCode = issue =>
  ERROR_CODE_PATTERN.test(issue.message)
    ? issue.message
    : (CODES_BY_ISSUE[issue.code] ?? 'invalid');

/** Returns the first issue of each field. A nested field is named by its path: `tasks.0.title`. */
export const getSchemaErrors = (schema, values) => {
  const errors = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    errors[issue.path.join('.')] ??= { code: getIssueCode(issue), params: issue.params };
  }
  return errors;
};

/**
 * Returns the field errors of an ApiError: its `fields`, and its own code if `fieldsByCode`
 * assigns that code to a field, as in `{ wrong_password: 'currentPassword' }`.
 */
export const getServerErrors = ({ code, fields = {}, params }, fieldsByCode = {}) => {
  const codesByField = fieldsByCode[code] ? { ...fields, [fieldsByCode[code]]: code } : fields;
  return Object.fromEntries(
    Object.entries(codesByField).map(([name, fieldCode]) => [name, { code: fieldCode, params }]),
  );
};
