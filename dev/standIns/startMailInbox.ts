import type {Mail} from '@server/mailer';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

export type MailInbox = {url: string; mails: Mail[]; close(): Promise<void>};

/** Starts an SMTP server on a free loopback port that keeps what it receives. */
export async function startMailInbox(): Promise<MailInbox> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, done): void {
      buffer(stream)
        .then(source => PostalMime.parse(source))
        .then(({subject = '', text = ''}) => {
          mails.push(
            ...envelope.rcptTo.map(({address}) => ({
              to: address,
              subject,
              text,
            })),
          );
          done();
        }, done);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
