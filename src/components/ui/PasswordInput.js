// A BoxedInput that hides its text until the user reveals it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIconButton } from './AppIconButton';
import { BoxedInput } from './BoxedInput';

export const PasswordInput = inputProps => {
  const { t } = useTranslation('ui');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <BoxedInput
      icon="lock-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <AppIconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          size={22}
          color="textSecondary"
          label={t(isRevealed ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...inputProps}
    />
  );
};
