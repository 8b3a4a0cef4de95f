import type { z } from 'zod';
import type { Command } from '@/domain/commands/command';
import type { CollectionName, RecordTypes } from '@/domain/records/collections';
import { loadActor } from '@/server/auth/sessions';
import type { ServerDependencies } from '@/server/dependencies';
import { executeCommand } from '@/server/feed/executeCommand';
import { DEV_USERS, type DevUserName } from '../accounts';

/** Writes sample records through the real commands, so they obey every rule. */
export class Seeder {
  constructor(readonly dependencies: ServerDependencies) {}

  async run<Schema extends z.ZodObject, Name extends CollectionName>(
    userName: DevUserName,
    command: Command<Schema, Name>,
    input: z.input<Schema>,
    minutesAgo = 0,
  ): Promise<RecordTypes[Name]> {
    const { store, clock } = this.dependencies;
    const actor = await loadActor(store, DEV_USERS[userName]);
    const occurredAt = new Date(clock.now().getTime() - minutesAgo * 60_000).toISOString();
    return (await executeCommand(store, command, { actor, input, occurredAt })).record as RecordTypes[Name];
  }
}
