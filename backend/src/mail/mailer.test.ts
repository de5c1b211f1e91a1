import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { codeMail } from '../auth/code-mail';
import { smtpMailer } from './mailer';

test("an old carrier address keeps its quotes in envelope and header, and a chain's name stays text", async () => {
  const received: { to: string[]; raw: string }[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    lenientAddressParsing: true,
    onData: async (stream, { envelope }, done) => {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  } as object);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => server.close());

  const mailer = smtpMailer(
    `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    'members@karaoke.example',
  );
  await mailer.send(codeMail('a..b.@docomo.example', '123456', 'en', 'Sing\r\nBcc: other@karaoke.example'));
  expect(received).toMatchObject([{ to: ['"a..b."@docomo.example'] }]);
  const [header] = received[0]!.raw.split('\r\n\r\n');
  expect(header).toMatch(/^To: <?"a\.\.b\."@docomo\.example/m);
  expect(header).not.toMatch(/^Bcc/m);
});
