import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, Text } from 'react-native';

const UNSEEN = { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 } as const;

/** Has a screen reader say each new message, and shows nothing. */
export function Announcement({ message }: { message: string }): ReactElement | null {
  useEffect(() => {
    if (message && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
  return Platform.OS === 'web' ? (
    <Text testID="announcement" role="status" style={UNSEEN}>
      {message}
    </Text>
  ) : null;
}
