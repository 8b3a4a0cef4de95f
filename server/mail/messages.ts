import type { User } from '@/domain/users/schema';
import { getTranslator } from '../http/translation';
import type { MailMessage } from './mailer';

interface InvitationMail {
  user: User;
  inviter: User;
  code: string;
  lifetimeDays: number;
  publicUrl: string | undefined;
  hasCompanySignIn: boolean;
}

interface ResetMail {
  user: User;
  code: string;
  lifetimeMinutes: number;
}

function formatCode(code: string): string {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

function composeMail(user: User, subject: string, paragraphs: string[]): MailMessage {
  const greeting = getTranslator(user.language)('mail.greeting', { name: user.displayName });
  return {
    to: { name: user.displayName, address: user.email },
    subject,
    text: `${[greeting, ...paragraphs].join('\n\n')}\n`,
  };
}

/** The link carries no code, because addresses end up in browser histories and proxy logs. */
export function composeInvitationMail(invitation: InvitationMail): MailMessage {
  const { user, inviter, code, lifetimeDays, publicUrl, hasCompanySignIn } = invitation;
  const translate = getTranslator(user.language);
  const values = { inviter: inviter.displayName, email: user.email, days: lifetimeDays, serverUrl: publicUrl };
  return composeMail(user, translate('mail.invitation.subject', values), [
    translate('mail.invitation.introduction', values),
    formatCode(code),
    translate('mail.invitation.instructions', values),
    ...(publicUrl ? [translate('mail.invitation.addresses', values)] : []),
    ...(hasCompanySignIn ? [translate('mail.invitation.companySignIn')] : []),
  ]);
}

export function composeResetMail({ user, code, lifetimeMinutes }: ResetMail): MailMessage {
  const translate = getTranslator(user.language);
  return composeMail(user, translate('mail.reset.subject'), [
    translate('mail.reset.introduction'),
    formatCode(code),
    translate('mail.reset.instructions', { minutes: lifetimeMinutes }),
  ]);
}
