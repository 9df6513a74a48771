import {SMTPServer} from 'smtp-server';
import {onTestFinished} from 'vitest';

/** Runs a real SMTP server on loopback until the test ends. */
export async function startSmtpListener(options = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, {envelope}, callback) {
      const content = Buffer.concat(await stream.toArray()).toString();
      messages.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({address}) => address),
        content,
      });
      callback();
    },
    ...options,
  });
  await new Promise(resolve => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
  };
}
