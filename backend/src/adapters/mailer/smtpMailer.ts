import {createTransport} from 'nodemailer';

import type {Mailer} from './types';

const SMTP_TIMEOUT_MS = 10_000;

type SmtpError = {code?: string; responseCode?: number; command?: string};

/** The original message can quote the recipient's address, so it must not be logged. */
function throwRedactedError({code, responseCode, command}: SmtpError): never {
  throw new Error(
    `SMTP command=${command} failed with code=${code} responseCode=${responseCode}`,
  );
}

export function createSmtpMailer(options: {url: string; from: string}): Mailer {
  const transport = createTransport({
    url: options.url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport
        .sendMail({...message, from: options.from})
        .catch(throwRedactedError);
    },
  };
}
