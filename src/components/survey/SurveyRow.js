// One survey of an employee's list.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHome } from '../../hooks/useHome';
import { countDaysBetween } from '../../rules/dates';
import { OutboxStatusLabel } from '../outbox/OutboxStatusLabel';
import { AppText, IconTile, ListItem, StatusLabel } from '../ui';
import { formatAnonymity, formatSchedule, joinFacts, SURVEY_ICON } from './surveyText';

const CLOSING_SOON_DAYS = 3;

const SurveyStatus = ({ survey }) => {
  const { t } = useTranslation('surveys');
  const { today } = useHome().data;
  if (survey.isCompleted) {
    return <StatusLabel tone="success" label={t('state.completed.title')} />;
  }
  if (survey.queuedItem) {
    return <OutboxStatusLabel item={survey.queuedItem} />;
  }
  const label = joinFacts(survey.isStarted && t('list.started'), formatSchedule(survey, t));
  const isClosingSoon = countDaysBetween(today, survey.closesOn) <= CLOSING_SOON_DAYS;
  return <StatusLabel tone={isClosingSoon ? 'warning' : 'info'} label={label} />;
};

export const SurveyRow = ({ survey }) => {
  const { t } = useTranslation('surveys');
  const navigation = useNavigation();
  const { id, title, isCompleted, questionCount } = survey;
  const detail = isCompleted
    ? formatSchedule(survey, t)
    : t('questionCount', { count: questionCount });
  return (
    <ListItem
      title={title}
      leading={
        isCompleted ? <IconTile icon="check" tone="neutral" /> : <IconTile icon={SURVEY_ICON} />
      }
      subtitle={
        <>
          <AppText variant="secondary" color="textSecondary">
            {joinFacts(formatAnonymity(survey, t), detail)}
          </AppText>
          <SurveyStatus survey={survey} />
        </>
      }
      onPress={() => navigation.navigate('Survey', { id })}
    />
  );
};
