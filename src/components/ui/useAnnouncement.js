// Has the screen reader say `message` whenever it appears or changes.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Unless it is queued, each message interrupts VoiceOver, and only a form's last error is heard.
export const announceMessage = message =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
};
