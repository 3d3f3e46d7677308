import type {ServerContext} from '@server/context';
import type {FastifyInstance} from 'fastify';
import {handleReceipt} from './delivery/receipts';
import {handleReply} from './replies/handleReply';

/** Connects the inbound side of the `MessageSender`: its listener, and the route for its gateway's callbacks. */
export async function connectSender(
  http: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const {messageSender} = context;
  messageSender?.subscribe?.({
    onReceipt: receipt => handleReceipt(context, receipt),
    onReply: reply => handleReply(context, reply),
  });
  const handleWebhook = messageSender?.handleWebhook?.bind(messageSender);
  if (!handleWebhook) {
    return;
  }
  // A plugin of its own, so that only this route receives unparsed bodies.
  await http.register(async webhooks => {
    webhooks.removeAllContentTypeParsers();
    webhooks.addContentTypeParser(
      '*',
      {parseAs: 'buffer'},
      (_request, body, done) => done(null, body),
    );
    webhooks.post<{Body?: Buffer}>(
      '/webhooks/texts',
      async ({url, headers, body}, reply) => {
        const response = await handleWebhook({
          url,
          headers,
          body: body ?? Buffer.alloc(0),
        });
        return reply
          .code(response.status)
          .headers(response.headers ?? {})
          .send(response.body);
      },
    );
  });
}
