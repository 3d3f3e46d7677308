import type {
  MessageSender,
  Receipt,
  Reply,
  SenderListener,
  SendResult,
} from '@server/modules/texts/MessageSender';
import {randomUUID} from 'node:crypto';

/** What `send` does: return one of two statuses, throw an error with that code, or wait for another mode. */
export const SENDER_MODES = [
  'sent',
  'delivered',
  'bad_number',
  'try_later',
  'opted_out',
  'unknown',
  'stall',
] as const;
type SenderMode = (typeof SENDER_MODES)[number];

type ConversationEntry = {
  phone: string;
  body: string;
  direction: 'outbound' | 'inbound';
  providerId?: string;
  status?: SenderMode | Receipt['status'];
};

/** Records texts instead of sending them. */
export class LocalMessageSender implements MessageSender {
  readonly entries: ConversationEntry[] = [];
  private currentMode: SenderMode = 'sent';
  private listener: SenderListener | undefined;
  private readonly stalledSends: (() => void)[] = [];

  get mode(): SenderMode {
    return this.currentMode;
  }

  /** Stalled sends continue in the new mode. */
  setMode(mode: SenderMode): void {
    this.currentMode = mode;
    if (mode !== 'stall') {
      this.stalledSends.splice(0).forEach(resume => resume());
    }
  }

  listTexts(): {to: string; body: string}[] {
    return this.entries
      .filter(({direction}) => direction === 'outbound')
      .map(({phone, body}) => ({to: phone, body}));
  }

  subscribe(listener: SenderListener): void {
    this.listener = listener;
  }

  async send(to: string, body: string): Promise<SendResult> {
    const providerId = `local-${randomUUID()}`;
    const entry: ConversationEntry = {
      phone: to,
      body,
      direction: 'outbound',
      providerId,
      status: this.mode,
    };
    this.entries.push(entry);
    if (entry.status === 'stall') {
      await new Promise<void>(resolve => this.stalledSends.push(resolve));
    }
    const status = this.mode;
    entry.status = status;
    if (status !== 'sent' && status !== 'delivered') {
      throw Object.assign(
        new Error(`The local sender is in mode "${status}" and refused ${to}`),
        {code: status},
      );
    }
    return {providerId, status};
  }

  async receiveReply(reply: Reply): Promise<void> {
    this.entries.push({
      phone: reply.from,
      body: reply.body,
      direction: 'inbound',
    });
    await this.listener?.onReply(reply);
  }

  async receiveReceipt(receipt: Receipt): Promise<void> {
    const entry = this.entries.find(
      ({providerId}) => providerId === receipt.providerId,
    );
    if (entry) {
      entry.status = receipt.status;
    }
    await this.listener?.onReceipt(receipt);
  }
}
