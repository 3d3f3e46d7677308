import {createHmac, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer as createHttpServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';

const GATEWAY_SECRET = 'gateway-secret';

type GatewayText = {id: string; to: string; body: string};

type LoopbackGateway = {
  texts: GatewayText[];
  /** The settings that connect a server to this gateway. */
  settings: NodeJS.ProcessEnv;
  postCallback(
    serverUrl: string,
    event: object,
    secret?: string,
  ): Promise<number>;
  close(): void;
};

/** The gateway answers a send once `beforeAnswer` resolves. */
export async function startLoopbackGateway(
  beforeAnswer?: (text: GatewayText) => unknown,
): Promise<LoopbackGateway> {
  const texts: GatewayText[] = [];
  const server = createHttpServer((request, response) => {
    async function acceptText(): Promise<void> {
      const text = {
        ...((await json(request)) as GatewayText),
        id: randomUUID(),
      };
      texts.push(text);
      await beforeAnswer?.(text);
      response.end(JSON.stringify({id: text.id}));
    }
    acceptText().catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    texts,
    settings: {
      MESSAGE_SENDER_MODULE: 'test/support/processes/gatewaySender.mjs',
      GATEWAY_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      GATEWAY_SECRET,
    },
    async postCallback(serverUrl, event, secret = GATEWAY_SECRET) {
      const body = JSON.stringify(event);
      const headers = {
        'content-type': 'application/json',
        'x-signature': createHmac('sha256', secret).update(body).digest('hex'),
      };
      return (
        await fetch(`${serverUrl}/webhooks/texts`, {
          method: 'POST',
          headers,
          body,
        })
      ).status;
    },
    close: () => server.close().closeAllConnections(),
  };
}
