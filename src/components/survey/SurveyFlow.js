// The page that asks one question at a time, for a respondent and for HR's preview.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { translateError } from '../../i18n';
import { isAnswered } from '../../rules/surveys';
import { spacing } from '../../theme';
import {
  AppButton,
  AppText,
  ButtonRow,
  InlineMessage,
  PageLayout,
  PageScrollView,
  useAnnouncement,
  useIsNarrow,
} from '../ui';
import { AnonymityNote } from './AnonymityNote';
import { AnswerInput } from './AnswerInput';
import { SurveyProgress } from './SurveyProgress';
import { joinFacts } from './surveyText';

/** Progress is `{ index, answers }`. `note` stands above the bar, opposite the position. */
export const SurveyFlow = ({
  survey: { title, anonymous, questions },
  note,
  initialProgress = { index: 0, answers: {} },
  onProgress,
  submitLabel,
  isSubmitting = false,
  error,
  onSubmit,
}) => {
  const { t } = useTranslation('surveys');
  const isNarrow = useIsNarrow();
  const [progress, setProgress] = useState(initialProgress);
  const { index, answers } = progress;
  const question = questions[index];
  const hasAnswer = isAnswered(answers[question.id]);
  const isLast = index === questions.length - 1;
  const isEmpty = isLast && !Object.values(answers).some(isAnswered);
  const hint = joinFacts(
    question.kind === 'multiple' && t('flow.chooseAll'),
    question.isOptional && t('optional'),
  );
  useAnnouncement(question.text);

  const updateProgress = change => {
    if (!isSubmitting) {
      setProgress({ ...progress, ...change });
      onProgress?.({ ...progress, ...change });
    }
  };

  const showPreviousQuestion = () => updateProgress({ index: index - 1 });
  useHardwareBack(index > 0, showPreviousQuestion);

  const nextLabel = t(question.isOptional && !hasAnswer ? 'flow.skip' : 'flow.next');
  const footer = (
    <>
      {error && <InlineMessage tone="danger" message={translateError(error)} />}
      <ButtonRow>
        {index > 0 && (
          <AppButton
            variant="secondary"
            label={t('common:actions.back')}
            onPress={showPreviousQuestion}
          />
        )}
        <AppButton
          label={isLast ? submitLabel : nextLabel}
          disabled={isEmpty || !(hasAnswer || question.isOptional)}
          loading={isSubmitting}
          onPress={() => (isLast ? onSubmit(answers) : updateProgress({ index: index + 1 }))}
        />
      </ButtonRow>
    </>
  );

  return (
    <PageLayout
      title={title}
      leading="close"
      scroll={false}
      footer={footer}
      footerHint={isEmpty && question.isOptional ? t('flow.answerOne') : undefined}
    >
      {/* The key scrolls each question back to its top. */}
      <PageScrollView key={question.id} contentStyle={styles.content}>
        <SurveyProgress number={index + 1} count={questions.length} note={note} />
        <View style={styles.question}>
          <AppText role="heading" variant={isNarrow ? 'number' : 'display'}>
            {question.text}
          </AppText>
          {Boolean(hint) && <AppText color="textSecondary">{hint}</AppText>}
        </View>
        <AnswerInput
          question={question}
          answer={answers[question.id]}
          isAnonymous={anonymous}
          onChange={answer => updateProgress({ answers: { ...answers, [question.id]: answer } })}
        />
        <AnonymityNote isAnonymous={anonymous} />
      </PageScrollView>
    </PageLayout>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  question: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
