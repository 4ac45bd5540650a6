// The form sections that inviting and editing an employee share.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { ALL_ROLES } from '../../config/modules';
import { LANGUAGES } from '../../i18n';
import { FormDateField, FormPickerField } from '../common';
import { FormRowInput, ListSection, SelectRow, useNextInput } from '../ui';
import { FormEmployeeField } from './FormEmployeeField';

/** For `useForm`. */
export const EMPLOYEE_FIELDS_BY_CODE = {
  manager_cycle: 'manager',
  manager_unavailable: 'manager',
  has_reports: 'role',
  last_admin: 'role',
};

/** `employee` is the stored record, when editing. */
export const EmployeeFields = ({ employee }) => {
  const { t } = useTranslation('people');
  const { role, manager } = useFormikContext().values;
  const isEmailLocked = employee?.status === 'active';
  const [fullNameKeyProps, emailRef] = useNextInput();
  const roleNotes = [
    t(`roleHints.${role}`),
    manager?.role === 'employee' && t('form.promotion', { name: manager.fullName }),
  ];

  return (
    <>
      <ListSection title={t('sections.person')} footnote={isEmailLocked && t('form.emailLocked')}>
        <FormRowInput
          name="fullName"
          label={t('fields.fullName')}
          placeholder={t('form.namePlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          {...(!isEmailLocked && fullNameKeyProps)}
        />
        {isEmailLocked ? (
          <SelectRow icon="lock-outline" label={t('fields.email')} value={employee.email} />
        ) : (
          <FormRowInput
            ref={emailRef}
            name="email"
            label={t('fields.email')}
            placeholder={t('auth:fields.emailPlaceholder')}
            inputMode="email"
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <FormPickerField
          name="locale"
          label={t('fields.locale')}
          options={LANGUAGES.map(value => ({ value, label: t(`profile:language.names.${value}`) }))}
        />
      </ListSection>
      <ListSection title={t('sections.job')} footnote={roleNotes.filter(Boolean).join(' ')}>
        <FormRowInput
          name="jobTitle"
          label={t('fields.jobTitle')}
          placeholder={t('form.optional')}
        />
        <FormRowInput
          name="employeeNumber"
          label={t('fields.employeeNumber')}
          placeholder={t('form.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormDateField name="startDate" label={t('fields.startDate')} />
        <FormEmployeeField
          name="manager"
          label={t('fields.manager')}
          noneLabel={t('noManager')}
          excludedId={employee?.id}
        />
        <FormPickerField
          name="role"
          label={t('fields.role')}
          options={ALL_ROLES.map(value => ({ value, label: t(`common:roles.${value}`) }))}
        />
      </ListSection>
    </>
  );
};
