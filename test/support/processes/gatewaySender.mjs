// An operator's MESSAGE_SENDER_MODULE, for the loopback gateway of the tests.
import {Buffer} from 'node:buffer';
import {createHmac, timingSafeEqual} from 'node:crypto';

const {GATEWAY_URL, GATEWAY_SECRET} = process.env;
let listener;

function hasValidSignature({headers, body}) {
  const expected = createHmac('sha256', GATEWAY_SECRET).update(body).digest();
  const received = Buffer.from(headers['x-signature'] ?? '', 'hex');
  return (
    received.length === expected.length && timingSafeEqual(received, expected)
  );
}

export default {
  async send(to, body) {
    const response = await fetch(GATEWAY_URL, {
      method: 'POST',
      body: JSON.stringify({to, body}),
    });
    return {providerId: (await response.json()).id, status: 'queued'};
  },
  subscribe(senderListener) {
    listener = senderListener;
  },
  async handleWebhook(request) {
    if (!hasValidSignature(request)) {
      return {status: 401};
    }
    const {receipt, reply} = JSON.parse(request.body);
    await (receipt ? listener.onReceipt(receipt) : listener.onReply(reply));
    return {status: 204};
  },
};
