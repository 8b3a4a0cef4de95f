/** Stored keys contain the server's address, so a fixture needs one that is the same in every run. */
export const FIXED_ORIGIN = 'http://standbook.localhost';

/** Context options that send the requests for FIXED_ORIGIN to `server`. */
export function getFixedOriginOptions(server) {
  return {
    proxy: { server: server.url, bypass: '<-loopback>' },
    serviceWorkers: 'block',
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
  };
}

/** Opens a document of the origin that does not start the app, and waits until the app has released its files. */
async function leaveApp(page) {
  await page.goto(`${FIXED_ORIGIN}/app/metadata.json`);
  await page.evaluate(() => navigator.locks.request('standbook-database', () => undefined));
}

/** Returns localStorage, the stored photos and the SQLite files, with bytes as base64. */
export async function readBrowserStorage(page) {
  await leaveApp(page);
  return page.evaluate(async () => {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const readBytes = async (blob) => new Uint8Array(await blob.arrayBuffer()).toBase64();

    const blobDatabase = await getResult(indexedDB.open('standbook-files'));
    const openBlobStore = () => blobDatabase.transaction('files').objectStore('files');
    const blobs = {};
    for (const key of await getResult(openBlobStore().getAllKeys()))
      blobs[key] = await readBytes(await getResult(openBlobStore().get(key)));

    const sqliteDirectory = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const sqliteFiles = {};
    for await (const [name, handle] of sqliteDirectory) sqliteFiles[name] = await readBytes(await handle.getFile());
    return { localStorage: { ...localStorage }, blobs, sqliteFiles };
  });
}

export async function writeBrowserStorage(page, storage) {
  await leaveApp(page);
  await page.evaluate(async ({ localStorage: entries, blobs, sqliteFiles }) => {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    Object.assign(localStorage, entries);

    const openRequest = indexedDB.open('standbook-files');
    openRequest.onupgradeneeded = () => {
      const store = openRequest.result.createObjectStore('files');
      for (const [key, base64] of Object.entries(blobs)) store.put(new Blob([Uint8Array.fromBase64(base64)]), key);
    };
    (await getResult(openRequest)).close();

    const sqliteDirectory = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('expo-sqlite', { create: true });
    for (const [name, base64] of Object.entries(sqliteFiles)) {
      const stream = await (await sqliteDirectory.getFileHandle(name, { create: true })).createWritable();
      await stream.write(Uint8Array.fromBase64(base64));
      await stream.close();
    }
  }, storage);
}
