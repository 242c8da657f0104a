import assert from 'node:assert';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface SmtpInbox {
  url: string;
  /** The latest code that was mailed to the address, in English. */
  codeFor(email: string): string;
  close(): Promise<void>;
}

/** A real SMTP server on loopback. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const latestMail = new Map<string, string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const mail = await text(stream);
      for (const { address } of envelope.rcptTo) latestMail.set(address, mail);
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    codeFor(email) {
      const code = latestMail.get(email)?.match(/^\d{6}$/m)?.[0];
      assert(code, `No code was mailed to ${email}`);
      return code;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
