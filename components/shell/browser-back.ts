import { Platform } from 'react-native';

let onStep: ((event: Event) => void) | null = null;

// A window's listeners run in the order they were added, so this must load before the router starts.
if (Platform.OS === 'web') window.addEventListener('popstate', (event) => onStep?.(event));

/** The router obeys the browser's Back without asking. Until released, that step is undone and `instead` runs. */
export function holdBrowserBack(instead: () => void): () => void {
  const [entry, address] = [window.history.state, window.location.href];
  onStep = (event) => {
    event.stopImmediatePropagation();
    window.history.pushState(entry, '', address);
    instead();
  };
  return () => void (onStep = null);
}
