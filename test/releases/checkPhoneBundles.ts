import assert from 'node:assert/strict';
import { listDevMarkers } from './buildFiles';

for (const platform of ['ios', 'android'])
  assert.deepEqual(listDevMarkers(`.cache/phone-bundles/_expo/static/js/${platform}`), []);
