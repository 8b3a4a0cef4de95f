import { describe, expect, it } from 'vitest';
import { getCaptureTime, resolveCompany } from './captureDraft';

const MINUTE_MS = 60_000;

describe('getCaptureTime', () => {
  it('is the time of the save for a capture of two minutes', () => {
    expect(getCaptureTime({ createdAt: 0 }, 2 * MINUTE_MS)).toBe(2 * MINUTE_MS);
  });

  it('is the time of the first input for a draft that is continued an hour later', () => {
    expect(getCaptureTime({ createdAt: 0 }, 60 * MINUTE_MS)).toBe(0);
  });
});

describe('resolveCompany', () => {
  it.each(['', ' '])('takes the company of the known person for %j', (company) => {
    expect(resolveCompany(company, { company: 'Aydın Dental' })).toBe('Aydın Dental');
  });

  it('keeps a captured company', () => {
    expect(resolveCompany('Clinic', { company: 'Aydın Dental' })).toBe('Clinic');
  });
});
