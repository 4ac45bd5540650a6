// The answer options of a choice question.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_OPTION_COUNT, MAX_OPTION_LENGTH, MIN_OPTION_COUNT } from '../../rules/surveyForm';
import { spacing } from '../../theme';
import { AppButton, AppIconButton, BoxedInput, FieldMessage, useFormField } from '../ui';

export const OptionsField = ({ name }) => {
  const { t } = useTranslation('surveys', { keyPrefix: 'editor' });
  const { value: options, error, setValue } = useFormField(name);

  const renderOption = (option, index) => (
    <BoxedInput
      key={index}
      label={t('option', { number: index + 1 })}
      maxLength={MAX_OPTION_LENGTH}
      value={option}
      onChangeText={text => setValue(options.map((other, at) => (at === index ? text : other)))}
      trailing={
        options.length > MIN_OPTION_COUNT && (
          <AppIconButton
            icon="close"
            size={20}
            color="textSecondary"
            label={t('removeOption', { number: index + 1 })}
            onPress={() => setValue(options.filter((_, at) => at !== index))}
          />
        )
      }
    />
  );

  return (
    <View style={styles.options}>
      {options.map(renderOption)}
      <FieldMessage error={error} />
      {options.length < MAX_OPTION_COUNT && (
        <AppButton
          variant="text"
          icon="plus"
          label={t('addOption')}
          onPress={() => setValue([...options, ''])}
          style={styles.addButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  addButton: { alignSelf: 'flex-start' },
});
