// A search box with a button that clears it. `label` is also its placeholder.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPACT_FONT_SCALE } from '../../theme';
import { AppIconButton } from './AppIconButton';
import { BoxedInput } from './BoxedInput';

const DEBOUNCE_MS = 250;

/**
 * Holds the text itself, so that a keystroke re-renders no list and sends no request. `onSearch`
 * receives the trimmed text once typing has paused, and must keep its identity.
 */
export const SearchInput = ({ label, onSearch, ...inputProps }) => {
  const { t } = useTranslation('ui');
  const [text, setText] = useState('');

  useEffect(() => {
    const timerId = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timerId);
  }, [text, onSearch]);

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
      maxLength={200}
      value={text}
      onChangeText={setText}
      trailing={
        text ? (
          <AppIconButton
            icon="close-circle"
            size={20}
            color="caption"
            label={t('clearSearch')}
            onPress={() => setText('')}
          />
        ) : null
      }
      {...inputProps}
    />
  );
};
