// The two brand colours, and how readable text is on each. The props are the last valid colours.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WHITE, calculateContrastRatio, pickTextColor } from '../../rules/color';
import { radii, spacing } from '../../theme';
import { AppText, FormTextInput, ListItem, ListSection, TagLabel } from '../ui';

const ColorInput = ({ name, color }) => {
  const { t } = useTranslation('admin');
  const swatch = (
    <View aria-hidden style={[styles.swatch, { backgroundColor: color }]}>
      <AppText variant="label" color={pickTextColor(color)} maxFontSizeMultiplier={1}>
        Aa
      </AppText>
    </View>
  );
  return (
    <FormTextInput
      name={name}
      label={t(`branding.${name}`)}
      leading={swatch}
      autoCapitalize="characters"
      autoCorrect={false}
      style={styles.input}
    />
  );
};

// The better of white and black always reaches 4.5:1, so the row has no failing state.
const ContrastRow = ({ name, color }) => {
  const { t } = useTranslation('admin');
  const textColor = pickTextColor(color);
  const ratio = calculateContrastRatio(textColor, color);
  return (
    <ListItem
      title={t(`branding.${name}Text`, {
        text: t(textColor === WHITE ? 'branding.white' : 'branding.black'),
      })}
      trailing={
        <View style={styles.result}>
          <AppText variant="label">{t('branding.ratio', { ratio })}</AppText>
          <TagLabel label={t('branding.readable')} tone="success" icon="check" />
        </View>
      }
    />
  );
};

export const ColorFields = ({ primaryColor, accentColor }) => {
  const { t } = useTranslation('admin');
  return (
    <>
      <View style={styles.inputs}>
        <ColorInput name="primaryColor" color={primaryColor} />
        <ColorInput name="accentColor" color={accentColor} />
      </View>
      <ListSection footnote={t('branding.contrastHint')}>
        <ContrastRow name="primaryColor" color={primaryColor} />
        <ContrastRow name="accentColor" color={accentColor} />
      </ListSection>
    </>
  );
};

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  input: { flexGrow: 1, flexBasis: 150 },
  swatch: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
  },
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
