import { describe, expect, it } from 'vitest';
import { awaitStartupStep, OperatorError } from './operatorError';

describe('awaitStartupStep', () => {
  it('names the setting and the cause of a failure', async () => {
    const error = new Error('Cannot connect', { cause: new Error('password authentication failed') });
    await expect(awaitStartupStep('DATABASE_URL', Promise.reject(error))).rejects.toEqual(
      new OperatorError('Check DATABASE_URL. Cannot connect: password authentication failed'),
    );
  });

  it('names the code of an error without a message', async () => {
    const error = Object.assign(new AggregateError([]), { code: 'ECONNREFUSED' });
    await expect(awaitStartupStep('DATABASE_URL', Promise.reject(error))).rejects.toThrow(/ECONNREFUSED$/);
  });
});
