// One question of the editor: a row that expands into its fields.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasOptions, QUESTION_KINDS } from '../../rules/surveys';
import { spacing } from '../../theme';
import { FormPickerField } from '../common';
import {
  AppButton,
  AppIcon,
  Card,
  FormSwitchRow,
  FormTextInput,
  ListItem,
  RowDivider,
  useFormField,
} from '../ui';
import { OptionsField } from './OptionsField';
import { joinFacts } from './surveyText';

const QuestionRow = memo(({ question, isExpanded, onToggle }) => {
  const { t } = useTranslation('surveys');
  return (
    <ListItem
      title={question.text || t('editor.untitled')}
      subtitle={joinFacts(t(`kinds.${question.kind}`), question.isOptional && t('optional'))}
      trailing={<AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="caption" />}
      hasChevron={false}
      aria-expanded={isExpanded}
      onPress={() => onToggle(question.id)}
    />
  );
});

export const QuestionEditor = ({ index, isSelected, onToggle, onRemove }) => {
  const { t } = useTranslation('surveys');
  const name = `questions.${index}`;
  const { value: question, error } = useFormField(name);
  const isExpanded = isSelected || Boolean(error);

  return (
    <>
      <QuestionRow question={question} isExpanded={isExpanded} onToggle={onToggle} />
      {isExpanded && (
        <View style={styles.fields}>
          <FormTextInput
            name={`${name}.text`}
            multiline
            label={t('editor.question')}
            hint={question.kind === 'scale' ? t('editor.scaleHint') : undefined}
            onFocus={isSelected ? undefined : () => onToggle(question.id)}
          />
          <Card isPadded={false}>
            <FormPickerField
              name={`${name}.kind`}
              label={t('editor.kind')}
              options={QUESTION_KINDS.map(kind => ({ value: kind, label: t(`kinds.${kind}`) }))}
            />
            <RowDivider />
            <FormSwitchRow name={`${name}.isOptional`} label={t('optional')} />
          </Card>
          {hasOptions(question.kind) && <OptionsField name={`${name}.options`} />}
          <AppButton
            variant="dangerOutline"
            label={t('editor.removeQuestion')}
            onPress={onRemove}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
