// The input and Send button under a thread. The text stays until `onSend(body)` has succeeded.
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../context/deviceState';
import { useForm } from '../../hooks/useForm';
import { caseMessageSchema } from '../../rules/whistle';
import { heights, spacing, useAppTheme } from '../../theme';
import { DiscardChangesGuard, SubmitError } from '../common';
import { AppIconButton, FieldMessage, Footnote, ThemedTextInput } from '../ui';
import { CONFIDENTIAL_INPUT_PROPS } from './inputProps';

/** `hint` holds Footnote's props. */
export const MessageComposer = ({ label, hint, onSend }) => {
  const { t } = useTranslation('whistle');
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const form = useForm({
    initialValues: { body: '' },
    schema: caseMessageSchema,
    onSubmit: async ({ body }, { resetForm }) => {
      await onSend(body);
      resetForm();
    },
  });
  const hasText = form.values.body.trim() !== '';
  const canSend = hasText && isOnline && !form.isSubmitting;
  const shownHint = isOnline ? hint : { icon: 'cloud-off-outline', text: t('needsConnection') };

  return (
    <FormikProvider value={form}>
      <SubmitError />
      {shownHint && <Footnote isCentered style={styles.hint} {...shownHint} />}
      <View style={styles.row}>
        <View style={[styles.box, { borderColor: colors.outline }]}>
          <ThemedTextInput
            multiline
            aria-label={label}
            placeholder={label}
            readOnly={form.isSubmitting}
            value={form.values.body}
            onChangeText={text => form.setFieldValue('body', text)}
            style={styles.input}
            {...CONFIDENTIAL_INPUT_PROPS}
          />
        </View>
        <AppIconButton
          icon="send-outline"
          size={22}
          label={t('thread.send')}
          color={canSend ? 'onPrimary' : 'text'}
          disabled={!canSend}
          onPress={form.submitForm}
          style={[styles.button, { backgroundColor: canSend ? colors.primary : colors.track }]}
        />
      </View>
      <FieldMessage error={hasText ? form.errors.body : undefined} />
      <DiscardChangesGuard isDirty={hasText} />
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  hint: { paddingTop: 0 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: heights.input,
    paddingHorizontal: spacing.lg,
    borderRadius: heights.input / 2,
    borderWidth: 1,
  },
  input: {
    minHeight: heights.touchTarget,
    maxHeight: 120,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  button: { width: heights.input, height: heights.input },
});
