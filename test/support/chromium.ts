import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = directories.flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}
