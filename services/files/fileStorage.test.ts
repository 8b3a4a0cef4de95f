import { File } from 'expo-file-system';
import { describe, expect, it, vi } from 'vitest';
import { fileStorage } from './fileStorage';

vi.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
vi.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    create() {}
  },
  File: class {
    static createDownloadTask = vi.fn(() => ({ downloadAsync: () => new Promise(() => undefined) }));
  },
}));

describe('a download on a phone', () => {
  it('rejects on abort although the native task never settles', async () => {
    const controller = new AbortController();
    const download = fileStorage.downloadFile('path', '/media/1', {}, { signal: controller.signal });
    controller.abort();
    await expect(download).rejects.toThrow('aborted');
  });

  it('uses the session of iOS that fails without a network', () => {
    void fileStorage.downloadFile('path', '/media/1', {}, {});
    expect(File.createDownloadTask.mock.lastCall[2]).toMatchObject({ sessionType: 'foreground' });
  });
});
