import { generateSW } from 'workbox-build';
import { COMPRESSED_COPIES_GLOB } from './compressWebApp';

/** Above the size of the card reader's largest file, which must work offline too. */
const MAX_CACHED_FILE_BYTES = 32 * 1024 * 1024;

/** Precaches the exported web app, so that it opens with no network once visited. API requests are never cached. */
async function generateServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: 'dist/web',
    globPatterns: ['**/*'],
    // The default would skip the fonts and WebAssembly modules, which are exported under assets/node_modules.
    globIgnores: ['metadata.json', COMPRESSED_COPIES_GLOB],
    swDest: 'dist/web/service-worker.js',
    navigateFallback: 'index.html',
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

generateServiceWorker().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
