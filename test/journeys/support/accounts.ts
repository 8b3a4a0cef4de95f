import { COLLEAGUE_PASSWORD } from '../../support/accounts';

export const COLLEAGUE = { displayName: 'Jonas Müller', email: 'jonas@company.example', password: COLLEAGUE_PASSWORD };

export async function signInWithPassword(device, { email, password }) {
  await device.fillFields({ Email: email, Password: password });
  await device.tap('Sign in');
}

/** From the accounts list to the tap on "Send invitation". */
export async function sendInvitation(device, { displayName, email } = COLLEAGUE, eventNames = []) {
  await device.tap('Invite a colleague');
  await device.fillFields({ Name: displayName, Email: email });
  for (const eventName of eventNames) await device.tap(device.getByRole('checkbox', eventName));
  await device.tap('Send invitation');
}

/** From Sign-in to a signed-in colleague, with the code from the oldest unread mail in `mailbox`. */
export async function acceptInvitation(device, mailbox, { email, password } = COLLEAGUE) {
  await device.tap('I have an invitation');
  await device.getField('Code').fill(await mailbox.takeCode(email));
  await device.fillFields({ Email: email, 'New password': password });
  await device.tap('Join the team');
}

/** From Sign-in through the local OpenID provider and back. */
export async function signInWithCompanyAccount(device, login) {
  await device.tap('Company sign-in');
  await device.fillFields({ 'Company account': login });
  await device.tap('Continue');
}
