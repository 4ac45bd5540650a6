// One survey of HR's list. It opens in the editor until it has opened, and as results afterwards.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem, StatusLabel } from '../ui';
import { formatSchedule, STATUS_TONES } from './surveyText';

export const ManagedSurveyRow = ({ survey }) => {
  const { t } = useTranslation('surveys');
  const navigation = useNavigation();
  const { id, title, status, questionCount, responseCount } = survey;
  const hasOpened = status === 'open' || status === 'closed';
  const count = hasOpened
    ? t('responseCount', { count: responseCount })
    : t('questionCount', { count: questionCount });
  return (
    <ListItem
      title={title}
      subtitle={[count, formatSchedule(survey, t)].filter(Boolean)}
      trailing={<StatusLabel tone={STATUS_TONES[status]} label={t(`status.${status}`)} />}
      onPress={() => navigation.navigate(hasOpened ? 'SurveyResults' : 'SurveyEditor', { id })}
    />
  );
};
