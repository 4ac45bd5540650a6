// The control that answers one question: cards for a scale or a choice, a box for free text.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listValues, MAX_ANSWER_LENGTH, toggleValue } from '../../rules/surveys';
import { spacing } from '../../theme';
import { BoxedInput, ChoiceCard } from '../ui';

const CHAR_CODE_A = 65;

export const AnswerInput = ({ question, answer, isAnonymous, onChange }) => {
  const { t } = useTranslation('surveys');
  const { kind, options, text } = question;

  if (kind === 'text') {
    return (
      <BoxedInput
        multiline
        label={t('flow.answerLabel')}
        hint={isAnonymous ? t('flow.textWarning') : undefined}
        maxLength={MAX_ANSWER_LENGTH}
        value={answer ?? ''}
        onChangeText={onChange}
      />
    );
  }

  const selection = answer ?? [];
  const isMultiple = kind === 'multiple';
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={text} style={styles.choices}>
      {listValues(question).map(value => (
        <ChoiceCard
          key={value}
          role={isMultiple ? 'checkbox' : 'radio'}
          marker={kind === 'scale' ? value : String.fromCharCode(CHAR_CODE_A + value)}
          label={kind === 'scale' ? t(`ratings.${value}`) : options[value]}
          isSelected={selection.includes(value)}
          onPress={() => onChange(toggleValue(question, selection, value))}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
