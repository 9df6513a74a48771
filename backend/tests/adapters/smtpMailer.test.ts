import {expect, it} from 'vitest';

import {createSmtpMailer} from '../../src/adapters/mailer/smtpMailer';
import {startSmtpListener} from '../support/smtpListener';

function sendTestMail(url: string) {
  const mailer = createSmtpMailer({
    url,
    from: 'Moonwake <hello@moonwake.test>',
  });
  return mailer.sendMail({
    to: 'ada@example.com',
    subject: 'Code',
    text: 'Your code is 123456',
  });
}

it('delivers a message to an SMTP server', async () => {
  const {url, messages} = await startSmtpListener();

  await sendTestMail(url);

  expect(messages).toEqual([
    {
      from: 'hello@moonwake.test',
      to: ['ada@example.com'],
      content: expect.stringContaining('Your code is 123456'),
    },
  ]);
});

it('reports a refused recipient without the address', async () => {
  const {url} = await startSmtpListener({
    onRcptTo: (_address, _session, callback) =>
      callback(new Error('Unknown mailbox ada@example.com')),
  });

  await expect(sendTestMail(url)).rejects.toThrow(
    /^SMTP command=RCPT TO failed with code=EENVELOPE responseCode=550$/,
  );
});
