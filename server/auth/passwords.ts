import { hash, verify } from '@node-rs/argon2';

/** Uses the library's defaults: Argon2id with 19 MiB of memory and two iterations. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in whether they send an accented letter precomposed.
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
