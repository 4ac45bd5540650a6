// The totals of one question: an average and bars, or the first free-text answers.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n';
import { listValues } from '../../rules/surveys';
import { radii, spacing, useAppTheme } from '../../theme';
import { AppText, TextLink } from '../ui';
import { ResultBar } from './ResultBar';
import { joinFacts } from './surveyText';
import { TextAnswer } from './TextAnswer';

const PREVIEW_LINE_COUNT = 4;

export const QuestionResults = ({ number, question, totals, onOpenTexts }) => {
  const { t } = useTranslation('surveys');
  const { colors } = useAppTheme();
  const { answerCount, average, counts, texts } = totals;
  const isScale = question.kind === 'scale';
  const bars = listValues(question).map((value, index) => (
    <ResultBar
      key={value}
      rating={isScale ? value : undefined}
      label={isScale ? t(`ratings.${value}`, { context: 'short' }) : question.options[value]}
      count={counts[index]}
      total={answerCount}
      isHighest={counts[index] === Math.max(...counts)}
    />
  ));

  return (
    <View style={[styles.results, isScale && styles.dense]}>
      <View style={styles.heading}>
        <AppText variant="caption" color="caption">
          {joinFacts(t('results.question', { number }), t(`kinds.${question.kind}`))}
        </AppText>
        <AppText role="heading" variant="bodyStrong">
          {question.text}
        </AppText>
      </View>
      {answerCount === 0 && <AppText color="textSecondary">{t('results.unanswered')}</AppText>}
      {average !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          <AppText variant="display">{formatNumber(Math.round(average * 10) / 10)}</AppText>
          {`  ${t('results.average')}`}
        </AppText>
      )}
      {answerCount > 0 && (isScale ? bars.reverse() : bars)}
      {texts.map((answer, index) => (
        <TextAnswer
          key={index}
          answer={answer}
          numberOfLines={PREVIEW_LINE_COUNT}
          style={[styles.quote, { backgroundColor: colors.surfaceVariant }]}
        />
      ))}
      {texts.length > 0 && (
        <TextLink label={t('results.readAll', { count: answerCount })} onPress={onOpenTexts} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  results: { gap: spacing.md, padding: spacing.lg },
  dense: { gap: spacing.sm },
  heading: { gap: spacing.xs },
  quote: { padding: spacing.md, borderRadius: radii.input },
});
