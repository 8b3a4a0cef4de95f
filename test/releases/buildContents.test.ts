import { readdirSync, readFileSync } from 'node:fs';
import { builtinModules } from 'node:module';
import { describe, expect, it } from 'vitest';
import { listDevMarkers, readBuildFiles } from './buildFiles';

describe('the production build', () => {
  it.each(['dist/server', 'dist/web'])('has no login, sample record or fault switch in %s', (directory) => {
    expect(listDevMarkers(directory)).toEqual([]);
  });

  it('does not precache the gzipped copies of scripts', () => {
    const serviceWorker = readFileSync('dist/web/service-worker.js', 'utf8');
    const copies = readdirSync('dist/web', { recursive: true }).filter((path) => path.endsWith('.js.gz'));
    expect(copies).not.toEqual([]);
    expect(copies.filter((path) => serviceWorker.includes(path))).toEqual([]);
  });

  it('bundles the server from domain/, server/ and the locale files only', () => {
    const sourcePaths = readBuildFiles('dist/server', /\.map$/).flatMap((sourceMap) => JSON.parse(sourceMap).sources);
    const directories = new Set(sourcePaths.map((path) => path.replaceAll('../', '').split('/')[0]));
    expect([...directories].sort()).toEqual(['domain', 'i18n', 'server']);
  });

  it('needs no package that `npm prune --omit=dev` removes', () => {
    const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
    const requiredNames = readBuildFiles('dist/server', /\.js$/)
      .flatMap((text) =>
        [...text.matchAll(/(?:require|import)\("((?:@[\w-]+\/)?[\w.-]+)["/]/g)].map((match) => match[1]),
      )
      .filter((name) => !builtinModules.includes(name));
    expect(requiredNames).toContain('fastify');
    expect(
      requiredNames.filter((name) => (packages[`server/node_modules/${name}`] ?? packages[`node_modules/${name}`]).dev),
    ).toEqual([]);
  });
});
