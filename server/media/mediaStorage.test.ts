import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { openMediaDirectory } from './mediaStorage';

it('ends the stream of a file with its last byte, before the event loop can notice a disconnect', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'standbook-media-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const storage = await openMediaDirectory(directory);
  const stream = await storage.openFile(await storage.writeFile([Buffer.from('%PDF-1.7')]));

  await once(stream, 'data');
  await new Promise((resolve) => process.nextTick(resolve));

  expect(stream.readableEnded).toBe(true);
});
