import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';

describe('readSettings', () => {
  it('names each missing or invalid variable on its own line', () => {
    expect(() => readSettings({ PORT: 'http' })).toThrow(/^DATABASE_URL is missing\. .*\nPORT is invalid\. /);
  });

  it('treats an empty value as unset', () => {
    expect(readSettings({ DATABASE_URL: 'postgres://localhost/standbook', PORT: '' }).PORT).toBe(4000);
  });
});
