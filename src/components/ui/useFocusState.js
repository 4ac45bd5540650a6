// Tracks whether an input has the focus, and passes its focus events on.
import { useState } from 'react';

export const useFocusState = ({ onFocus, onBlur }) => {
  const [isFocused, setIsFocused] = useState(false);
  const focusProps = {
    onFocus: event => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: event => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return [isFocused, focusProps];
};
