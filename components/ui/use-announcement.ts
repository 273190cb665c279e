import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has TalkBack read a message when it appears or changes. A live region covers only changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
