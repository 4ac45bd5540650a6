// Shows and announces a short confirmation or failure. `tone` is success, danger or info.
import Toast from 'react-native-toast-message';

import { announceMessage } from './useAnnouncement';

const VISIBILITY_TIME_MS = 4000;

let visibleToast = null;

export const forgetToast = () => {
  visibleToast = null;
};

export const displayToast = (message, { tone = 'success' } = {}) => {
  visibleToast = {
    type: tone,
    text1: message,
    visibilityTime: VISIBILITY_TIME_MS,
    onHide: forgetToast,
  };
  Toast.show(visibleToast);
  announceMessage(message);
};

/** Shows the visible toast again in the topmost host, after its own host has unmounted. */
export const restoreToast = () => {
  if (visibleToast) {
    Toast.show(visibleToast);
  }
};
