import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The browser in `CHROMIUM_PATH`, else the first on PATH, else undefined for Playwright's own. */
export function chromiumPath() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)));
  return process.env.CHROMIUM_PATH || onPath.find(existsSync);
}

export const launchOptions = () => ({
  executablePath: chromiumPath(),
  args: ['--disable-background-networking'],
});
