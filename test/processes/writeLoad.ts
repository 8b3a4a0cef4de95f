import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { createConversation } from '@/domain/conversations/commands';
import { getMediaUrl } from '@/domain/media/mediaUrl';
import { buildConversation, buildPerson, eventId } from '../support/builders';
import { buildCardPhoto } from '../support/cardPhotos';
import { openTestDevice } from '../support/testDevice';

const DEVICE_USER_NAMES = ['staff', 'staff', 'manager', 'admin'];
const MAX_QUEUE_LENGTH = 3;
const MAX_CAPTURE_COUNT = 1000;
const SYNC_INTERVAL_MS = 10;
const WAIT_OPTIONS = { timeout: 40_000, interval: 5 };

async function captureVisitor(device) {
  const mediaId = randomUUID();
  const person = buildPerson({ id: randomUUID(), cardImageUrl: getMediaUrl(mediaId) });
  const input = buildConversation({ id: randomUUID(), leadId: randomUUID(), person });
  device.files.set(mediaId, buildCardPhoto(person.id));
  await device.submit(createConversation, input, { mediaIds: [mediaId] });
  return input;
}

/** Four sync engines capture visitors, each with a lead and a card photo, until `finish` is called. */
export async function startWriteLoad(installation) {
  const captures = [];
  const counts = { accepted: 0, failed: 0, diverged: 0 };
  let isRunning = true;

  async function signIn(userName) {
    const token = await installation.createToken(userName);
    async function callClient(methodName, callArguments) {
      const sendRequest = async () => installation.createClient(token)[methodName](...callArguments);
      const response = await sendRequest().catch(() => null);
      if (!response || response.status >= 500) counts.failed++;
      else if (response.body.code === 'history_diverged') counts.diverged++;
      else if (response.body.recordId) counts.accepted++;
      return response;
    }
    return {
      sendRequest: (...callArguments) => callClient('sendRequest', callArguments),
      upload: (...callArguments) => callClient('upload', callArguments),
    };
  }

  async function runDevice(device) {
    while (isRunning) {
      if (device.listWrites().length < MAX_QUEUE_LENGTH && captures.length < MAX_CAPTURE_COUNT)
        captures.push(await captureVisitor(device));
      await device.sync();
      await sleep(SYNC_INTERVAL_MS);
    }
  }

  const devices = await Promise.all(DEVICE_USER_NAMES.map((userName) => openTestDevice({ signIn }, userName)));
  const deviceRuns = Promise.all(devices.map(runDevice));
  async function stopCapturing() {
    isRunning = false;
    await deviceRuns;
  }
  onTestFinished(stopCapturing);

  function waitForMore(countName, increment) {
    const expectedCount = counts[countName] + increment;
    return vi.waitUntil(() => counts[countName] >= expectedCount, WAIT_OPTIONS);
  }

  return {
    captures,
    counts,
    devices,
    waitForAcceptedWrites: () => waitForMore('accepted', 12),
    waitForFailedRequests: () => waitForMore('failed', 40),
    async finish() {
      await stopCapturing();
      await Promise.all(devices.map((device) => device.sync(3)));
      await Promise.all(devices.map((device) => device.engine.pullChanges()));
    },
  };
}

const sortById = (records) => records.toSorted((left, right) => left.id.localeCompare(right.id));

/** Every capture is on the server once and with its photo, no queue has an entry, and each device equals the server. */
export async function expectConvergence(installation, { captures, devices }) {
  expect(devices.flatMap((device) => device.listWrites())).toEqual([]);

  const admin = installation.createClient(await installation.createToken('admin'));
  const { changes } = await admin.read('/changes', { scope: eventId, limit: 20_000 });
  const expectedIdsByCollection = {
    conversations: captures.map(({ id }) => id),
    people: captures.map(({ person }) => person.id),
    leads: captures.map(({ leadId }) => leadId),
  };
  for (const [collection, expectedIds] of Object.entries(expectedIdsByCollection)) {
    const records = changes.filter((change) => change.collection === collection).map(({ record }) => record);
    expect(records.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
    for (const { engine } of devices) expect(sortById(engine.records.find(collection))).toEqual(sortById(records));
  }
  for (const { person } of captures) expect(await admin.read(person.cardImageUrl)).toEqual(buildCardPhoto(person.id));
}
