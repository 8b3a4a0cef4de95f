import { z } from 'zod';
import { defineCommand } from '../commands/command';
import { requireRecord } from '../records/reading';
import { LANGUAGES } from './schema';

export const updateOwnLanguage = defineCommand({
  name: 'updateOwnLanguage',
  summary: 'Set the language of the signed-in account',
  method: 'PUT',
  path: '/me',
  collection: 'users',
  input: z.object({ language: z.enum(LANGUAGES) }),
  *run({ language }, { actor, changes }) {
    const user = yield* requireRecord('users', actor.id);
    return changes.put('users', { ...user, language });
  },
});
