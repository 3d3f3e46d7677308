export type SendResult = {
  providerId: string;
  /** `queued` means that the gateway accepted the text, and counts as `sent`. */
  status: 'queued' | 'sent' | 'delivered' | 'failed';
};

/**
 * Set as `code` on an error that `send` throws, to say that the text certainly did not leave.
 * Any other error means that it may have, and it is never resent automatically.
 */
export type SendErrorCode = 'opted_out' | 'bad_number' | 'try_later';

/** May arrive before `send` returns, twice, out of order or never. */
export type Receipt = SendResult & {error?: string};
export type Reply = {from: string; body: string};

/** Each method resolves once the event is stored, so a gateway should be acknowledged only after it. */
export type SenderListener = {
  onReceipt(receipt: Receipt): Promise<void>;
  onReply(reply: Reply): Promise<void>;
};

export type WebhookRequest = {
  /** The path and query string. */
  url: string;
  headers: Record<string, string | string[] | undefined>;
  /** The exact bytes received, for verifying a signature. */
  body: Buffer;
};
export type WebhookResponse = {
  status: number;
  headers?: Record<string, string>;
  body?: string;
};

/** A text gateway. The operator provides one through MESSAGE_SENDER_MODULE. */
export interface MessageSender {
  /** `to` is in E.164 form. */
  send(to: string, body: string): Promise<SendResult>;
  /** Called once at start-up with the listener for receipts and replies. */
  subscribe?(listener: SenderListener): void;
  /** Receives every POST to /webhooks/texts, and must authenticate it. */
  handleWebhook?(request: WebhookRequest): Promise<WebhookResponse>;
}
