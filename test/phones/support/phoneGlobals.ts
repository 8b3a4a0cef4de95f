// Jest runs on V8. This removes what Hermes lacks, so that code which relies on it fails here too.
import { jest } from '@jest/globals';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;

// React Native installs this implementation, which has no `reason` and no `throwIfAborted`.
Object.assign(globalThis, { AbortController, AbortSignal });

// Where it finds Node's Buffer, this library takes Expo's UTF-8-only TextDecoder for a complete one.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

// The preset's mock would record each of React's calls.
performance.now = Date.now;

// React captures a stack trace for each element, and Jest raises this limit to 100 frames.
Error.stackTraceLimit = 10;
