// Turns an audit entry into a sentence. The text of "noun.verb" is `audit.noun.verb` in any namespace.
import { formatDate, formatDayCount, formatMonthName, i18n } from '../../i18n';
import { isValidDate } from '../../rules/dates';

const formatDetail = (name, value) => {
  if (isValidDate(value)) {
    return formatDate(value, 'dayMonthYear');
  }
  if (/days$/i.test(name)) {
    return formatDayCount(Number(value));
  }
  if (/role$/i.test(name)) {
    return i18n.t(`roles.${value}`);
  }
  if (name === 'month' || name === 'previousMonth') {
    return formatMonthName(value);
  }
  return name === 'module' ? i18n.t(`admin:moduleSwitches.${value}.name`) : value;
};

export const describeAuditEntry = ({ action, actorName, employeeName, relatedName, details }) => {
  const deletedName = i18n.t('admin:auditLog.deletedPerson');
  const values = Object.entries(details).map(([name, value]) => [name, formatDetail(name, value)]);
  return i18n.t([`audit.${action}`, 'auditLog.unknownAction'], {
    ns: i18n.options.ns,
    // Selects the plural form, where the text has one.
    count: details.count && Number(details.count),
    replace: {
      ...Object.fromEntries(values),
      action,
      actor: actorName ?? 'Staffnook',
      employee: employeeName ?? deletedName,
      related: relatedName ?? deletedName,
    },
  });
};
