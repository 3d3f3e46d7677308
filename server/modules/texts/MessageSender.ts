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

export type Receipt = SendResult & {error?: string};

/** A text gateway. The operator provides one through MESSAGE_SENDER_MODULE. */
export interface MessageSender {
  /** `to` is in E.164 form. */
  send(to: string, body: string): Promise<SendResult>;
}
