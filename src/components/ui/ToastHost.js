// Where toasts appear. The app mounts one, and each Modal its own.
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';

import { heights, spacing } from '../../theme';
import { forgetToast, restoreToast } from './displayToast';
import { ToastMessage } from './ToastMessage';
import { useReducedMotion } from './useReducedMotion';

// A toast clears a page's footer by itself; in a Modal it also has to clear a sheet's buttons.
const NESTED_OFFSET = heights.button + spacing.xxl;

const NO_ANIMATION = { type: 'timing', duration: 0 };

const renderToast = ({ type, text1, isVisible, hide }) =>
  isVisible && <ToastMessage tone={type} message={text1} onPress={() => hide()} />;

const TOAST_RENDERERS = { success: renderToast, danger: renderToast, info: renderToast };

export const ToastHost = ({ isNested = false }) => {
  const isMotionReduced = useReducedMotion();
  // A save often shows a toast and closes its sheet at once; the next host takes the toast over.
  // The app's host unmounts with the session, whose toast must not reach the next one.
  useEffect(() => (isNested ? restoreToast : forgetToast), [isNested]);
  return (
    <Toast
      config={TOAST_RENDERERS}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      position="bottom"
      bottomOffset={isNested ? NESTED_OFFSET : spacing.md}
    />
  );
};
