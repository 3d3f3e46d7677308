import {ApiError} from '@core/api/ApiError';
import {createTransport} from 'nodemailer';
import type {Logger} from 'pino';
import type {ServerConfig} from './config';

// Shorter than the app's request timeout, so that the user is told the cause.
const SMTP_TIMEOUT_MS = 6000;

export type Mail = {to: string; subject: string; text: string};

/** Both methods reject with a 503 `ApiError` if the SMTP server is unset or unavailable. */
export type Mailer = {
  sendMail(mail: Mail): Promise<void>;
  verifyConnection(): Promise<void>;
};

export function createMailer(
  {SMTP_URL, MAIL_FROM}: ServerConfig,
  logger: Logger,
): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function callSmtp(command: () => Promise<unknown>): Promise<void> {
    if (!SMTP_URL) {
      throw new ApiError(
        503,
        'mail_unavailable',
        'This server cannot send e-mail. Ask its operator to set SMTP_URL.',
      );
    }
    try {
      await command();
    } catch (error) {
      logger.error({error}, 'SMTP command failed');
      throw new ApiError(
        503,
        'mail_unavailable',
        'The e-mail could not be sent. Try again in a few minutes.',
      );
    }
  }

  return {
    sendMail: mail =>
      callSmtp(() => transport.sendMail({from: MAIL_FROM, ...mail})),
    verifyConnection: () => callSmtp(() => transport.verify()),
  };
}
