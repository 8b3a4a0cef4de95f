import * as catalogFileCommands from '../catalogFiles/commands';
import * as companyCommands from '../company/commands';
import * as conversationCommands from '../conversations/commands';
import * as eventCommands from '../events/commands';
import * as followUpCommands from '../followUps/commands';
import * as leadCommands from '../leads/commands';
import * as personCommands from '../people/commands';
import * as productCommands from '../products/commands';
import * as quotationCommands from '../quotations/commands';
import * as userCommands from '../users/commands';
import type { Command } from './command';

/** Every command that a device may queue, by name. A subject's `commands.ts` exports commands only. */
export const commands = {
  ...catalogFileCommands,
  ...companyCommands,
  ...conversationCommands,
  ...eventCommands,
  ...followUpCommands,
  ...leadCommands,
  ...personCommands,
  ...productCommands,
  ...quotationCommands,
  ...userCommands,
} satisfies Record<string, Command>;

export type CommandName = keyof typeof commands;
