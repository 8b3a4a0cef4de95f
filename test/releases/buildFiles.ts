import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';
import { SAMPLE_FAIR } from '@/dev/sample/fair';

const DEV_MARKERS = [DEV_PASSWORD, DEV_USERS.staff.email, DEV_USERS.staff.id, SAMPLE_FAIR.eventId, '/dev/faults'];

export function readBuildFiles(directory, namePattern) {
  const paths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && namePattern.test(entry.name))
    .map((entry) => join(entry.parentPath, entry.name));
  assert.ok(paths.length > 0, `No file in ${directory} matches ${namePattern}`);
  return paths.map((path) => readFileSync(path, 'utf8'));
}

/** Returns the logins, sample ids and routes of dev/ that occur in the build. */
export function listDevMarkers(directory) {
  const texts = readBuildFiles(directory, /\.(js|html|json)$/);
  return DEV_MARKERS.filter((marker) => texts.some((text) => text.includes(marker)));
}
