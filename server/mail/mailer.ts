export interface MailMessage {
  to: { name: string; address: string };
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `message`. */
  sendMessage(message: MailMessage): Promise<void>;
}

/** The loggable properties of a delivery error. Its message is left out, because a server may quote the mail in it. */
export function describeMailError(error: unknown) {
  const { code, command, responseCode } = error as { code?: string; command?: string; responseCode?: number };
  return { errorCode: code, command, responseCode };
}
