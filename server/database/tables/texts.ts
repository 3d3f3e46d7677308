import type {
  BlockReason,
  MessageReason,
  MessageStatus,
} from '@core/api/schemas/messageStatus';
import type {TextKind} from '@core/api/schemas/textKinds';
import type {Generated} from 'kysely';

export type TextTables = {
  messages: {
    id: Generated<string>;
    sequence: Generated<number>;
    facilityId: string | null;
    patientId: string | null;
    caseId: string | null;
    contactId: string | null;
    phoneHash: string;
    /** The number of an answer, which has no contact. Erased once the answer leaves the queue. */
    answerPhoneE164: string | null;
    kind: TextKind;
    body: string;
    /** `body` without the patient's name. Replaces it when the patient is deleted. */
    redactedBody: string;
    status: Generated<MessageStatus>;
    reason: MessageReason | null;
    /** Blocks every future attempt, also if the text was in flight when it was withdrawn. */
    withdrawnReason: BlockReason | null;
    isHeld: Generated<boolean>;
    isForced: Generated<boolean>;
    attemptCount: Generated<number>;
    autoRetryCount: Generated<number>;
    providerId: string | null;
    error: string | null;
    /** The arrival that a reminder or time-changed text stated. */
    arrivalAt: string | null;
    /** The delay that a running-late text was sent for. */
    delayMin: number | null;
    occurredAt: string;
    dueAt: string;
    /** Set from the moment that the text may have left. */
    claimedAt: string | null;
    createdAt: string;
    updatedAt: string;
  };
  replies: {
    facilityId: string;
    id: Generated<string>;
    phoneHash: string;
    body: string;
    receivedAt: string;
    handledAt: string | null;
    handledByMemberId: string | null;
  };
  receipts: {
    providerId: string;
    status: 'delivered' | 'failed';
    error: string | null;
    expiresAt: string;
  };
};
