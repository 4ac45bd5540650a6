// Asks for a case's code and PIN, and counts down while the code is locked.
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/useCountdown';
import { useForm } from '../../hooks/useForm';
import { useReporterRequests } from '../../hooks/useReporter';
import { lookupSchema } from '../../rules/whistle';
import {
  AppText,
  Footnote,
  FormTextInput,
  InlineMessage,
  PageLayout,
  useAnnouncement,
  useNextInput,
} from '../ui';
import { CONFIDENTIAL_INPUT_PROPS } from './inputProps';
import { OnlineSubmitButton } from './OnlineSubmitButton';

const formatClock = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const LookupForm = ({ onOpened }) => {
  const { t } = useTranslation('whistle');
  const { sendLookup } = useReporterRequests();
  const [nextKeyProps, pinInputRef] = useNextInput();
  const [lock, setLock] = useState(null);

  const form = useForm({
    initialValues: { caseCode: '', pin: '' },
    schema: lookupSchema,
    onSubmit: async credentials => {
      try {
        onOpened({ credentials, initialCase: await sendLookup(credentials) });
      } catch (error) {
        if (!error.retryAfterSeconds) {
          throw error;
        }
        setLock({
          caseCode: credentials.caseCode,
          endTime: Date.now() + error.retryAfterSeconds * 1000,
        });
      }
    },
  });

  const secondsLeft = useCountdown(lock?.endTime);
  const isLocked =
    secondsLeft > 0 &&
    lookupSchema.shape.caseCode.safeParse(form.values.caseCode).data === lock.caseCode;
  useAnnouncement(isLocked ? t('followUp.lockedTitle') : undefined);

  const footer = (
    <>
      {isLocked && (
        <InlineMessage
          tone="warning"
          icon="lock-clock"
          title={t('followUp.lockedTitle')}
          message={t('followUp.locked', { time: formatClock(secondsLeft) })}
        />
      )}
      <OnlineSubmitButton label={t('followUp.open')} disabled={isLocked} />
    </>
  );

  return (
    <FormikProvider value={form}>
      <PageLayout title={t('followUp.title')} footer={footer}>
        <AppText color="textSecondary">{t('followUp.intro')}</AppText>
        <FormTextInput
          name="caseCode"
          label={t('caseCode')}
          icon="pound"
          hint={t('followUp.codeHint')}
          autoCapitalize="characters"
          {...nextKeyProps}
          {...CONFIDENTIAL_INPUT_PROPS}
        />
        <FormTextInput
          ref={pinInputRef}
          name="pin"
          label={t('pin')}
          icon="lock-outline"
          hint={t('followUp.pinHint')}
          inputMode="numeric"
          onSubmitEditing={form.submitForm}
          {...CONFIDENTIAL_INPUT_PROPS}
        />
        <Footnote icon="incognito" text={t('followUp.privacy')} />
      </PageLayout>
    </FormikProvider>
  );
};
