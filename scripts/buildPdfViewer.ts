import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildSync, type BuildOptions } from 'esbuild';

const PROJECT_DIRECTORY = join(__dirname, '..');
const SOURCE_DIRECTORY = join(PROJECT_DIRECTORY, 'features/catalog/pdfViewer/page');
const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));
const RESOURCE_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];

function bundleFile(entryPoint: string, define: BuildOptions['define'] = {}): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    // WebViews refuse module scripts and module workers on a file:// page.
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    loader: { '.svg': 'dataurl', '.gif': 'dataurl' },
    // pdf.js needs import.meta only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
    define,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Returns the character maps, fonts and image decoders of pdf.js, with their licenses, as base64 by file name. */
function readResources(): Record<string, string> {
  const entries = RESOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(PDFJS_DIRECTORY, directory))
      .filter((fileName) => !fileName.endsWith('.js'))
      .map((fileName) => [fileName, readFileSync(join(PDFJS_DIRECTORY, directory, fileName), 'base64')] as const),
  );
  return Object.fromEntries(entries);
}

function writeOutput(relativePath: string, content: string): void {
  const path = join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

/** Bundles the viewer page into one script that fetches nothing, because a file:// page cannot fetch. */
export function buildPdfViewer(): void {
  const script = bundleFile(join(SOURCE_DIRECTORY, 'main.ts'), {
    PDFJS_WORKER_SOURCE: JSON.stringify(bundleFile(require.resolve('pdfjs-dist/legacy/build/pdf.worker.mjs'))),
    PDFJS_RESOURCES: JSON.stringify(readResources()),
  });
  const styleSheet = bundleFile(join(SOURCE_DIRECTORY, 'page.css'));
  const renderPage = (scriptElement: string) => `<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>PDF</title>
    <style>${styleSheet}</style>
  </head>
  <body>${scriptElement}</body>
</html>`;

  writeOutput('assets/generated/pdfViewer.html', renderPage(`<script>${script}</script>`));
  // The web app's content security policy forbids inline scripts.
  writeOutput('public/vendor/pdf-viewer/index.html', renderPage('<script src="viewer.js"></script>'));
  writeOutput('public/vendor/pdf-viewer/viewer.js', script);
}
