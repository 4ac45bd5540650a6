// The claim form's amount, in large type, with the button that chooses its currency.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAmountNumber } from '../../i18n';
import { CURRENCY_CODES, getCurrencySymbol } from '../../rules/money';
import { COMPACT_FONT_SCALE, heights, radii, spacing, useAppTheme } from '../../theme';
import { PickerPanel } from '../common/PickerField';
import {
  AppIcon,
  AppText,
  Card,
  FieldMessage,
  PressableArea,
  ThemedTextInput,
  useFormField,
  useIsNarrow,
} from '../ui';

// Longer amounts use smaller type, so that they fit beside the currency.
const MAX_LARGE_LENGTH = 7;

const listCurrencyOptions = companyCurrency =>
  [...new Set([companyCurrency, 'EUR', 'USD', 'GBP', 'CHF', ...[...CURRENCY_CODES].sort()])].map(
    code => ({ value: code, label: code }),
  );

export const AmountCard = ({ companyCurrency }) => {
  const { t } = useTranslation('expenses');
  const { colors } = useAppTheme();
  const amount = useFormField('amount');
  const currency = useFormField('currency');
  const [isChoosing, setIsChoosing] = useState(false);
  const symbol = getCurrencySymbol(currency.value);
  const isNarrow = useIsNarrow();
  const variant =
    isNarrow || (symbol + amount.value).length > MAX_LARGE_LENGTH ? 'display' : 'displayLarge';

  const chooseCurrency = code => {
    setIsChoosing(false);
    currency.setValue(code);
  };

  return (
    <Card>
      <AppText aria-hidden variant="label" color="textSecondary">
        {t('form.amount')}
      </AppText>
      <View style={styles.row}>
        <AppText
          aria-hidden
          variant={variant}
          color="caption"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {symbol}
        </AppText>
        <ThemedTextInput
          aria-label={t('form.amount')}
          aria-invalid={Boolean(amount.error)}
          accessibilityHint={amount.error}
          variant={variant}
          inputMode="decimal"
          maxLength={14}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          placeholder={formatAmountNumber(0, currency.value)}
          value={amount.value}
          onChangeText={amount.setValue}
          style={styles.input}
        />
        <PressableArea
          aria-label={`${t('form.currency')}, ${currency.value}`}
          onPress={() => setIsChoosing(true)}
          style={[styles.pill, { backgroundColor: colors.surfaceVariant }]}
          contentStyle={styles.pillContent}
        >
          <AppText variant="bodyStrong">{currency.value}</AppText>
          <AppIcon name="chevron-down" size={18} />
        </PressableArea>
      </View>
      <FieldMessage error={amount.error ?? currency.error} />
      {isChoosing && (
        <PickerPanel
          label={t('form.currency')}
          options={listCurrencyOptions(companyCurrency)}
          initialValue={currency.value}
          onConfirm={chooseCurrency}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { flex: 1, minHeight: 52 },
  pill: { borderRadius: radii.full },
  pillContent: {
    minHeight: heights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 14,
    paddingRight: 10,
  },
});
