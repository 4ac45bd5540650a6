// Asks for a new company's essentials, and mails its founder the link that creates it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AdminFormLoader, AdminFormPage } from '../../components/admin/AdminFormPage';
import { LinkResult } from '../../components/auth/LinkResult';
import { CountryFields } from '../../components/company/CountryFields';
import { DefaultAllowanceField, LeaveYearField } from '../../components/company/policyFields';
import { AppText, FormRowInput, ListSection, useNextInput } from '../../components/ui';
import { useRequestCompanySetup, useSetupOptions } from '../../hooks/useCompanySetup';
import { useForm } from '../../hooks/useForm';
import { setupSchema } from '../../rules/companyForms';

const INITIAL_VALUES = {
  name: '',
  countryCode: '',
  regionCode: '',
  timeZone: '',
  currencyDefault: '',
  leaveYearStartMonth: '1',
  defaultEntitledDays: '25',
  fullName: '',
  email: '',
};

const SetupForm = ({ countries }) => {
  const { t, i18n } = useTranslation('setup');
  const navigation = useNavigation();
  const requestSetup = useRequestCompanySetup();
  const [nameKeyProps, fullNameRef] = useNextInput();
  const [fullNameKeyProps, emailRef] = useNextInput();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: setupSchema,
    onSubmit: async values => {
      await requestSetup.mutateAsync({ ...values, locale: i18n.language });
      navigation.navigate('ConfirmSetup', { email: values.email });
    },
  });

  return (
    <AdminFormPage form={form} title={t('title')} submit={{ label: t('form.submit') }}>
      <AppText color="textSecondary">{t('form.intro')}</AppText>
      <ListSection title={t('form.about')}>
        <FormRowInput
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          autoCapitalize="words"
          textContentType="organizationName"
          {...nameKeyProps}
        />
        <FormRowInput
          ref={fullNameRef}
          name="fullName"
          label={t('form.fullName')}
          placeholder={t('people:form.namePlaceholder')}
          autoCapitalize="words"
          autoComplete="name"
          {...fullNameKeyProps}
        />
        <FormRowInput
          ref={emailRef}
          name="email"
          label={t('form.email')}
          placeholder={t('auth:fields.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ListSection>
      <CountryFields countries={countries} />
      <ListSection title={t('admin:settings.holidays')} footnote={t('form.holidaysHint')}>
        <LeaveYearField />
        <DefaultAllowanceField />
      </ListSection>
    </AdminFormPage>
  );
};

export const CompanySetupScreen = () => {
  const { t, i18n } = useTranslation('setup');
  return (
    <AdminFormLoader title={t('title')} queries={[useSetupOptions(i18n.language)]}>
      {({ isOpen, countries }) =>
        isOpen ? (
          <SetupForm countries={countries} />
        ) : (
          <LinkResult icon="domain" title={t('closedTitle')} message={t('errors.setup_closed')} />
        )
      }
    </AdminFormLoader>
  );
};
