// A search box with a button that clears it. `label` is also its placeholder.
import { useTranslation } from 'react-i18next';

import { COMPACT_FONT_SCALE } from '../../theme';
import { AppIconButton } from './AppIconButton';
import { BoxedInput } from './BoxedInput';

export const SearchInput = ({ label, value, onChangeText, ...inputProps }) => {
  const { t } = useTranslation('ui');
  return (
    <BoxedInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value ? (
          <AppIconButton
            icon="close-circle"
            size={20}
            color="caption"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...inputProps}
    />
  );
};
