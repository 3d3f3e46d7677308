import type {BackgroundTasks} from '@server/backgroundTasks';
import type {ServerContext} from '@server/context';
import type {MessageSender, SendResult} from '../MessageSender';
import {claimNextMessage, type ClaimedMessage} from './claimNextMessage';
import {recordSendError, recordSendResult} from './outcomes';

type DeliveryWorker = {
  /** Resolves once every due text is claimed. The sends continue as background tasks. */
  deliverDueTexts(): Promise<void>;
  stop(): void;
};

export function createDeliveryWorker(
  context: ServerContext,
  tasks: BackgroundTasks,
): DeliveryWorker {
  let isStopped = false;
  let currentPass: Promise<unknown> = Promise.resolve();
  let nextPass: Promise<void> | undefined;

  async function sendMessage(
    sender: MessageSender,
    message: ClaimedMessage,
  ): Promise<void> {
    let result: SendResult;
    try {
      result = await sender.send(message.phoneE164, message.body);
    } catch (error) {
      return recordSendError(context, message, error);
    }
    return recordSendResult(context, message, result);
  }

  async function claimDueTexts(): Promise<void> {
    nextPass = undefined;
    while (!isStopped) {
      const claim = await claimNextMessage(context);
      if (claim === 'queue_empty') {
        return;
      }
      if (claim !== 'refused' && context.messageSender) {
        // Not awaited, so that a slow send delays only the next text to the same number.
        tasks.track(
          'send text',
          sendMessage(context.messageSender, claim).then(deliverDueTexts),
        );
      }
    }
  }

  /** Passes run one at a time, and calls made during a pass share the next one. */
  function deliverDueTexts(): Promise<void> {
    nextPass ??= currentPass.then(claimDueTexts, claimDueTexts);
    currentPass = nextPass;
    return nextPass;
  }

  function stop(): void {
    isStopped = true;
  }

  return {deliverDueTexts, stop};
}
