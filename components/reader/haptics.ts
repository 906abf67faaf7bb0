import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

function feel(style: ImpactFeedbackStyle): void {
  // A device with no motor refuses, which changes nothing for the user.
  if (Platform.OS !== 'web') impactAsync(style).catch(() => undefined);
}

export const feelStep = (): void => feel(ImpactFeedbackStyle.Light);
export const feelCount = (): void => feel(ImpactFeedbackStyle.Heavy);
