/** A real SMTP server on loopback, from which tests read sign-in codes. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  port: number;
  /** Removes and returns the oldest unread code. The server answers only after delivery. */
  takeCode(): string;
  close(): Promise<void>;
}

export async function startMailbox(): Promise<Mailbox> {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, acknowledge) {
      text(stream).then((message) => {
        messages.push(message);
        acknowledge();
      }, acknowledge);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    takeCode() {
      const code = messages.shift()?.match(/^Subject: (\d{6}) /m)?.[1];
      if (!code) throw new Error('no unread message has a code in its subject');
      return code;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
