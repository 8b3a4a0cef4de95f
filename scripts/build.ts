import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { buildSync } from 'esbuild';
import { compressWebApp } from './compressWebApp';

function runExpoExport(exportArguments: string[], variables: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
  });
}

const BUILD_STEPS: Record<string, () => void> = {
  server() {
    rmSync('dist/server', { recursive: true, force: true });
    buildSync({
      entryPoints: [
        'server/main.ts',
        'server/createAdmin.ts',
        'server/imports/files/workbookWorker.ts',
        'server/exports/exportWorker.ts',
      ],
      entryNames: '[name]',
      outdir: 'dist/server',
      bundle: true,
      platform: 'node',
      target: 'node20',
      packages: 'external',
      sourcemap: true,
    });
  },
  web() {
    runExpoExport(['--platform', 'web', '--output-dir', 'dist/web'], { WEB_BASE_PATH: '/app' });
    compressWebApp('dist/web');
  },
  // Hermes' compiler has no build for Linux on Arm, and bundling alone catches imports that only the web accepts.
  phones: () =>
    runExpoExport([
      '--platform',
      'ios',
      '--platform',
      'android',
      '--no-bytecode',
      '--output-dir',
      '.cache/phone-bundles',
    ]),
};

for (const target of parseArgs({ allowPositionals: true }).positionals) {
  const runStep = BUILD_STEPS[target];
  if (!runStep)
    throw new Error(`Unknown build target "${target}"; expected one of ${Object.keys(BUILD_STEPS).join(', ')}`);
  runStep();
}
