// Answers that wait in the outbox, or that the server refused.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n';
import { DiscardItemSheet } from '../outbox/DiscardItemSheet';
import { AppButton } from '../ui';
import { SurveyStatePage } from './SurveyStatePage';

/** Without `onEdit` the answers can only be discarded. */
export const QueuedAnswersPage = ({ survey, item, onEdit, onDiscarded }) => {
  const { t } = useTranslation('surveys');
  const navigation = useNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <SurveyStatePage
      survey={survey}
      state="waiting"
      {...(item.error && { state: 'refused', message: translateError(item.error) })}
      action={onEdit && { label: t('flow.change'), variant: 'secondary', onPress: onEdit }}
    >
      <AppButton
        variant="text"
        label={t('outbox:discard.action')}
        onPress={() => setIsDiscarding(true)}
      />
      <DiscardItemSheet
        item={item}
        visible={isDiscarding}
        onDiscarded={() => {
          onDiscarded();
          navigation.goBack();
        }}
        onDismiss={() => setIsDiscarding(false)}
      />
    </SurveyStatePage>
  );
};
