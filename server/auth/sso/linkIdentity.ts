import { Refusal } from '@/domain/commands/refusal';
import { matchFields } from '@/domain/records/query';
import type { User } from '@/domain/users/schema';
import type { StoredChangeSet } from '../../feed/commit';
import { findById, findOne } from '../../store/reads';
import type { StoreReader } from '../../store/store';
import type { ProviderIdentity } from './identityProvider';

/** Returns the account of an identity: by its verified email the first time, and by issuer and subject after that. */
export async function linkIdentity(
  changes: StoredChangeSet,
  reader: StoreReader,
  { issuer, subject, verifiedEmail }: ProviderIdentity,
): Promise<User> {
  const link = await findOne(reader, 'ssoIdentities', matchFields({ issuer, subject }));
  const linkedUser = link && (await findById(reader, 'users', link.id));
  if (linkedUser) return linkedUser;

  if (verifiedEmail === null) throw new Refusal(403, 'email_not_verified');
  const user = await findOne(reader, 'users', matchFields({ email: verifiedEmail }));
  if (!user) throw new Refusal(403, 'not_invited');
  // A second subject with the same address is another person, who was given a former colleague's mailbox.
  const previousLink = await findById(reader, 'ssoIdentities', user.id);
  if (previousLink?.issuer === issuer) throw new Refusal(403, 'identity_mismatch');

  changes.put('ssoIdentities', { id: user.id, issuer, subject });
  return user;
}
