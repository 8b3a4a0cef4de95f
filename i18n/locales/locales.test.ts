import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { commands } from '@/domain/commands/registry';
import { translationOptions } from '.';

const REFUSAL_DIRECTORIES = ['domain', 'server'];
const SOURCE_DIRECTORIES = [
  ...REFUSAL_DIRECTORIES,
  'app',
  'components',
  'features',
  'hooks',
  'i18n',
  'services',
  'sync',
];

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(language) {
  const texts = flattenTexts(translationOptions.resources[language].translation);
  return Object.fromEntries(
    texts.filter(([, text]) => text !== '').map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]),
  );
}

function findInSources(directories, pattern) {
  const paths = directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((path) => join(directory, path)),
  );
  const sourcePaths = paths.filter((path) => /(?<!\.test)\.tsx?$/.test(path) && !path.includes('node_modules'));
  return sourcePaths.flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1]));
}

/** A key is used if the source names it, or has a template such as `roles.${role}` and the words that complete it. */
function listUnusedKeys(keys) {
  const literals = new Set(findInSources(SOURCE_DIRECTORIES, /'([\w.]+)'/g));
  const words = new Set(findInSources(SOURCE_DIRECTORIES, /(\w+)/g));
  const templatePatterns = findInSources(SOURCE_DIRECTORIES, /`(\w+\.[\w.]*\${[^{}]+}[\w.]*)`/g).map(
    (template) => new RegExp(`^${template.replace(/\${.+}/, '(\\w+)')}$`),
  );
  return keys
    .map((key) => key.replace(/_(one|other)$/, ''))
    .filter((key) => !literals.has(key) && !templatePatterns.some((pattern) => words.has(key.match(pattern)?.[1])));
}

const english = listPlaceholdersByKey('en');
const listMissingKeys = (keys) => keys.filter((key) => !(key in english) && !(`${key}_other` in english));

describe('locale files', () => {
  it.each(['tr', 'de'])('%s has the keys and placeholders of English', (language) => {
    expect(listPlaceholdersByKey(language)).toEqual(english);
  });

  it('have no unused key', () => {
    const unusedKeys = ['common.unusedKey', 'roles.unusedRole'];
    expect(listUnusedKeys([...Object.keys(english), ...unusedKeys])).toEqual(unusedKeys);
  });

  it('describe every command', () => {
    expect(listMissingKeys(Object.values(commands).map(({ name }) => `writes.${name}`))).toEqual([]);
  });

  it('translate every refusal code', () => {
    const codes = findInSources(REFUSAL_DIRECTORIES, /new Refusal\(\s*\w+,\s*'(\w+)'/g);
    expect(codes).toContain('not_found');
    expect(listMissingKeys(codes.map((code) => `errors.${code}`))).toEqual([]);
  });

  it('translate every field error code', () => {
    const codes = findInSources(
      REFUSAL_DIRECTORIES,
      /(?:(?:createFieldRefusal|\.refine|\.regex)\(.*, |error: )'([a-z_]+)'/g,
    );
    expect(codes).toContain('invalid_email');
    expect(listMissingKeys(codes.map((code) => `validation.${code}`))).toEqual([]);
  });
});
