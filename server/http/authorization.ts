import { assertAllowed, canManageTeam, isAdministrator, type Actor } from '@/domain/access/permissions';
import type { Caller } from '../auth/sessions';

/** Returns an `onRequest` hook, so other roles are refused before their input is validated. */
function createRoleHook(isAllowed: (actor: Actor) => boolean) {
  return ({ caller }: { caller: Caller }, _reply: unknown, done: () => void): void => {
    assertAllowed(isAllowed(caller.actor));
    done();
  };
}

export const requireAdministrator = createRoleHook(isAdministrator);
export const requireManager = createRoleHook(canManageTeam);
