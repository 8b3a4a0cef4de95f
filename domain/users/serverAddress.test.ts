import { describe, expect, it } from 'vitest';
import { validateInput } from '../validation/parseInput';
import { createServerAddressSchema } from './serverAddress';

const validateAddress = (address, defaultServerUrl = '') =>
  validateInput(createServerAddressSchema(defaultServerUrl), { address });

describe('server address', () => {
  it.each([
    ['leads.company.example', 'https://leads.company.example'],
    [' HTTPS://Leads.Company.example/ ', 'https://leads.company.example'],
    ['https://leads.company.example/app/invitation?from=mail', 'https://leads.company.example'],
    ['leads.company.example:8443', 'https://leads.company.example:8443'],
  ])('reads "%s" as %s', (address, expected) => {
    expect(validateAddress(address).value).toEqual({ address: expected });
  });

  it.each([
    'deniz@company.example',
    'https://company.example@other.example',
    'ftp://company.example',
    'BEGIN:VCARD\nFN:Lukas\nEND:VCARD',
    'two words',
  ])('refuses %j', (address) => {
    expect(validateAddress(address).fields.address.code).toBe('invalid_server_address');
  });

  it.each(['', 'https://leads.company.example'])('refuses HTTP in a build whose default is "%s"', (defaultUrl) => {
    expect(validateAddress('http://leads.company.example', defaultUrl).fields.address.code).toBe('https_required');
  });

  it('accepts HTTP in a build whose default uses HTTP', () => {
    expect(validateAddress('http://laptop.example:4000', 'http://localhost:4000').isValid).toBe(true);
  });
});
