import { EventEmitter, once } from 'node:events';

const DELIVERY_TIMEOUT_MS = 20_000;

function extractCode(message) {
  return /^[A-Z\d]{4}-[A-Z\d]{4}$/m.exec(message.text)[0];
}

/** A `Mailer` that keeps its messages. It rejects them while `isRejecting` is set. */
export function createMailbox() {
  const deliveries = new EventEmitter();
  const mailbox = {
    messages: [],
    isRejecting: false,
    async sendMessage(message) {
      // Quotes the mail, as some content filters do.
      if (mailbox.isRejecting) throw new Error(`Rejected: ${message.text.replace(/\s+/g, ' ')}`);
      mailbox.messages.push(message);
      deliveries.emit('message');
    },
    /** Removes and returns the oldest message to `address`, waiting for one if necessary. */
    async takeMessage(address) {
      const index = mailbox.messages.findIndex((message) => message.to.address === address);
      if (index >= 0) return mailbox.messages.splice(index, 1)[0];
      await once(deliveries, 'message', { signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS) });
      return mailbox.takeMessage(address);
    },
    takeCode: async (address) => extractCode(await mailbox.takeMessage(address)),
  };
  return mailbox;
}
