import {parseInput} from '@core/api/parseRequest';
import type {FastifyInstance} from 'fastify';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {z} from 'zod';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../demo/demoLogins';
import type {RecordedPush} from '../standIns/createLocalPushChannel';
import {LocalMessageSender, SENDER_MODES} from '../standIns/LocalMessageSender';
import type {MailInbox} from '../standIns/startMailInbox';

type StandIns = {
  messageSender: LocalMessageSender;
  inbox: MailInbox;
  pushes: RecordedPush[];
};

const replyInput = z.object({from: z.string(), body: z.string()});
const receiptInput = z.object({
  providerId: z.string(),
  status: z.enum(['sent', 'delivered', 'failed']),
});
const modeInput = z.object({mode: z.enum(SENDER_MODES)});

const PAGE_FILES = [
  {url: '/dev', fileName: 'index.html', type: 'text/html'},
  {url: '/dev/page.css', fileName: 'page.css', type: 'text/css'},
  {url: '/dev/page.js', fileName: 'page.js', type: 'text/javascript'},
];

/** These routes take no token. Only the development entry adds them. */
export function registerDevRoutes(
  http: FastifyInstance,
  {messageSender, inbox, pushes}: StandIns,
): void {
  function addCommand<Input>(
    url: string,
    schema: z.ZodType<Input>,
    runCommand: (input: Input) => unknown,
  ): void {
    http.post(url, async ({body}) => {
      await runCommand(parseInput(schema, body));
      return {};
    });
  }

  for (const {url, fileName, type} of PAGE_FILES) {
    http.get(url, async (_request, reply) =>
      reply
        .type(type)
        .header('content-security-policy', "default-src 'self' data:")
        .send(await readFile(path.join(__dirname, fileName))),
    );
  }
  http.get('/dev/texts', () => ({texts: messageSender.listTexts()}));
  http.get('/dev/state', () => ({
    password: DEMO_PASSWORD,
    logins: DEMO_LOGINS,
    mode: messageSender.mode,
    entries: messageSender.entries,
    mails: inbox.mails,
    pushes,
  }));
  addCommand('/dev/texts/reply', replyInput, reply =>
    messageSender.receiveReply(reply),
  );
  addCommand('/dev/texts/receipt', receiptInput, receipt =>
    messageSender.receiveReceipt(receipt),
  );
  addCommand('/dev/texts/mode', modeInput, ({mode}) =>
    messageSender.setMode(mode),
  );
}
