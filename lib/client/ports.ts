/** What the app needs from the device. `lib/platform` implements these, and tests hand in their own. */

export type Unsubscribe = () => void;

/** The part of async-storage that the app uses. Keys that start with `cache:` may be dropped at any time. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(authToken: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Clock {
  now(): number;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  isForeground(): boolean;
  subscribe(listener: (foreground: boolean) => void): Unsubscribe;
}

export interface Locator {
  /** A coarse position, or null when it is refused, unavailable or too slow. */
  locate(): Promise<{ lat: number; lon: number } | null>;
}

export interface Device {
  platform: 'ios' | 'android' | 'web';
  /** Preferred language codes, best first. */
  languages: readonly string[];
  /** Only a hint for matching a position to a city; it never enters a calculation. */
  timeZone: string | null;
  openSystemSettings(): Promise<void>;
  reload(): Promise<void>;
}

export interface CrashReporter {
  /** Never throws, and settles soon even when the report cannot be delivered. */
  report(error: unknown): Promise<void>;
}

export interface Ports {
  /** The backend's origin, without `/api`. */
  apiUrl: string;
  storage: KeyValueStorage;
  tokens: TokenStore;
  clock: Clock;
  newId(): string;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  locator: Locator;
  device: Device;
  crashes: CrashReporter;
}
