// The page of a survey that takes no answers now: sent, completed earlier, closed or not yet open.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppButton, PageLayout, StateMessage } from '../ui';

const PICTURES = {
  sent: { icon: 'check', tone: 'success' },
  completed: { icon: 'check-all', tone: 'success' },
  waiting: { icon: 'clock-outline' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
  unavailable: { icon: 'lock-outline' },
};

/** `state` is a key of `state` in surveys.json. Other props go to StateMessage. */
export const SurveyStatePage = ({ survey, state, ...messageProps }) => {
  const { t } = useTranslation('surveys');
  const navigation = useNavigation();
  const context = survey.anonymous ? 'anonymous' : undefined;
  return (
    <PageLayout
      title={survey.title}
      leading="close"
      scroll={false}
      footer={<AppButton label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <StateMessage
        {...PICTURES[state]}
        title={t(`state.${state}.title`)}
        message={t(`state.${state}.message`, { context })}
        {...messageProps}
      />
    </PageLayout>
  );
};
