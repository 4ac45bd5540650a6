// The email and code inputs of the sign-in forms, with their keyboards and autofill hints.
import { useTranslation } from 'react-i18next';

import { FormTextInput } from '../ui';

export const FormEmailInput = inputProps => {
  const { t } = useTranslation('auth');
  return (
    <FormTextInput
      name="email"
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
};

export const FormCodeInput = inputProps => {
  const { t } = useTranslation('auth');
  return (
    <FormTextInput
      name="code"
      label={t('fields.code')}
      icon="key-outline"
      autoComplete="one-time-code"
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
};
