// The answers and photos that were sent for a task.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n';
import { getFirstName } from '../../rules/names';
import { spacing } from '../../theme';
import { PhotoThumbnail } from '../photo';
import { AppText, ListSection } from '../ui';

const formatAnswer = ({ type }, answer, t) => {
  if (answer === '') {
    return t('task.noAnswer');
  }
  if (type === 'date') {
    return formatDate(answer, 'dayMonthYear');
  }
  return type === 'yes_no' ? t(`task.${answer}`) : answer;
};

export const TaskSubmission = ({ detail: { employee, fields, answers, photos }, isOwner }) => {
  const { t } = useTranslation('onboarding');
  const footnote = isOwner
    ? t('task.private')
    : t('task.privateOf', { name: getFirstName(employee.fullName) });
  return (
    <>
      {answers.length > 0 && (
        <ListSection title={t('task.answers')} footnote={footnote}>
          {fields.map((field, index) => (
            <View key={index} style={styles.answer}>
              <AppText variant="secondary" color="textSecondary">
                {field.label}
              </AppText>
              <AppText selectable variant="rowTitle" color={answers[index] ? 'text' : 'caption'}>
                {formatAnswer(field, answers[index], t)}
              </AppText>
            </View>
          ))}
        </ListSection>
      )}
      {photos.length > 0 && (
        <ListSection title={t('task.photos')} footnote={footnote}>
          <View style={styles.photos}>
            {photos.map(({ id, url }, index) => (
              <PhotoThumbnail
                key={id}
                uri={url}
                name={t('task.photoName', { number: index + 1 })}
                width={96}
              />
            ))}
          </View>
        </ListSection>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  answer: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.lg },
});
