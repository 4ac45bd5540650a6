// Sign-in by password, and the way to a magic link, a password reset or an invite code.
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormEmailInput } from '../../components/auth/authInputs';
import { AuthPage } from '../../components/auth/AuthPage';
import { MagicLinkOption } from '../../components/auth/MagicLinkOption';
import { SignInFooter } from '../../components/auth/SignInFooter';
import { SubmitButton } from '../../components/common';
import {
  AppButton,
  AppText,
  FormPasswordInput,
  InlineMessage,
  StaffnookMark,
  TextLink,
  useIsNarrow,
  useNextInput,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useForm } from '../../hooks/useForm';
import { useRequestMagicLink, useSignIn } from '../../hooks/useSignIn';
import { linkRequestSchema, signInSchema } from '../../rules/authForms';
import { spacing } from '../../theme';

const Wordmark = () => {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.wordmark, !isNarrow && styles.spaciousWordmark]}>
      <StaffnookMark size={52} />
      <AppText variant="display">Staffnook</AppText>
    </View>
  );
};

export const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('auth');
  const { hasExpired } = useSession();
  const signIn = useSignIn();
  const requestLink = useRequestMagicLink();
  const [nextKeyProps, passwordInputRef] = useNextInput();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: values => signIn.mutateAsync(values),
  });

  const sendLink = () => {
    const { data: request } = linkRequestSchema.safeParse(form.values);
    if (!request) {
      form.setFieldTouched('email', true, true);
      return;
    }
    requestLink.mutate(request, { onSuccess: () => navigation.navigate('CheckMail', request) });
  };

  return (
    <FormikProvider value={form}>
      <AuthPage
        leading="none"
        illustration={<Wordmark />}
        heading={t('signIn.title')}
        subtitle={t('signIn.subtitle')}
      >
        {hasExpired && <InlineMessage message={t('signIn.sessionExpired')} />}
        <FormEmailInput {...nextKeyProps} />
        <FormPasswordInput
          ref={passwordInputRef}
          name="password"
          label={t('fields.password')}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        <View style={styles.forgotPassword}>
          <TextLink
            label={t('signIn.forgotPassword')}
            onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
          />
        </View>
        <SubmitButton label={t('signIn.submit')} />
        <MagicLinkOption
          isSending={requestLink.isPending}
          error={requestLink.error}
          onPress={sendLink}
        />
        <AppButton
          variant="text"
          label={t('signIn.inviteCode')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
        <SignInFooter />
      </AuthPage>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  spaciousWordmark: { marginVertical: spacing.xl },
  forgotPassword: { alignItems: 'flex-end', marginTop: -spacing.xs },
});
