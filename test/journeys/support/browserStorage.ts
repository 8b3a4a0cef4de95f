/** Runs in the page. SQLite's files and the stored photos are in the origin private file system or the caches. */
async function dumpStorage() {
  async function readDirectory(directory) {
    const texts = [];
    for await (const handle of directory.values()) {
      texts.push(handle.kind === 'file' ? await (await handle.getFile()).text() : await readDirectory(handle));
    }
    return texts.join();
  }
  const cachedTexts = [];
  for (const cacheName of await caches.keys()) {
    for (const response of await (await caches.open(cacheName)).matchAll()) cachedTexts.push(await response.text());
  }
  return {
    caches: cachedTexts.join(),
    files: await readDirectory(await navigator.storage.getDirectory()),
    localStorage: JSON.stringify(localStorage),
  };
}

/** Returns the names of the browser's stores whose raw bytes match `pattern`. */
export async function searchBrowserStorage(device, pattern) {
  const textsByStore = await device.page.evaluate(dumpStorage);
  return Object.keys(textsByStore).filter((name) => pattern.test(textsByStore[name]));
}

/** Returns the media URLs of the files in the browser's file storage. */
export function listStoredUrls(device) {
  return device.page.evaluate(async () => {
    const readResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await readResult(indexedDB.open('standbook-files'));
    const paths = await readResult(database.transaction('files').objectStore('files').getAllKeys());
    database.close();
    return paths.map((path) => `/media/${path.split('/').at(-1)}`).sort();
  });
}
