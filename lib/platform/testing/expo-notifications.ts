import { jest } from '@jest/globals';
import type * as Expo from 'expo-notifications';

type TapListener = (response: Expo.NotificationResponse) => void;

/** What the system would hold. The real module needs native code, and throws on import under Android's preset. */
export const system = {
  permission: { granted: false, canAskAgain: true, status: 'undetermined' },
  /** The user's answer to the prompt. */
  answer: { granted: true, canAskAgain: true, status: 'granted' },
  scheduled: new Map<string, Expo.NotificationRequestInput>(),
  handler: null as Expo.NotificationHandler | null,
  lastResponse: null as Expo.NotificationResponse | null,
  tapListeners: new Set<TapListener>(),
};

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { HIGH: 6 };

export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = (handler: Expo.NotificationHandler) => void (system.handler = handler);
export const getPermissionsAsync = async () => system.permission;
export const requestPermissionsAsync = async () => (system.permission = system.answer);
export const cancelScheduledNotificationAsync = async (id: string) => void system.scheduled.delete(id);
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);

export async function scheduleNotificationAsync(request: Expo.NotificationRequestInput) {
  const identifier = request.identifier ?? String(system.scheduled.size);
  system.scheduled.set(identifier, { ...request, identifier });
  return identifier;
}

export function addNotificationResponseReceivedListener(listener: TapListener) {
  system.tapListeners.add(listener);
  return { remove: () => system.tapListeners.delete(listener) };
}
