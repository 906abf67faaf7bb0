import { startClock } from './clock';
import { startContent } from './content';
import { startNames } from './names';
import { loadReaderPreferences } from './reader-preferences';
import { loadSettings } from './settings';
import { startPractice } from './start-practice';

/** Loads what is stored on the device. It never waits for the network; a failure leads to Recovery. */
export async function startUp(): Promise<void> {
  startClock();
  startContent();
  await Promise.all([loadSettings(), loadReaderPreferences()]);
  startNames();
  await startPractice();
}
