import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

const DIRECTORY = 'test/fixtures/released';
const SUFFIX = '.json.gz';

/** What the device in every fixture holds that the server does not. */
export const UNSENT_WORK = { queuedNote: 'Queued before the upgrade', draftNote: 'Typed before the upgrade' };

export function listReleases() {
  return readdirSync(DIRECTORY).map((fileName) => fileName.replace(SUFFIX, ''));
}

export function readReleaseFixture(version) {
  return JSON.parse(gunzipSync(readFileSync(`${DIRECTORY}/${version}${SUFFIX}`)).toString());
}

export function writeReleaseFixture(version, fixture) {
  const path = `${DIRECTORY}/${version}${SUFFIX}`;
  if (existsSync(path)) throw new Error(`${path} exists, and the fixture of a release is never replaced`);
  writeFileSync(path, gzipSync(JSON.stringify(fixture)));
}
