import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak each new `message`. On a phone, the `alert` role alone announces nothing. */
export const useAnnouncement = (message) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
