import {ApiError} from '../../api/ApiError';
import type {PatientDetail, Recipient} from '../../api/schemas/patients';
import {LIMITS} from '../../limits';

type ConsentState = Pick<Recipient, 'consent' | 'optedOut'>;

/** Returns why a contact must not be texted, or null if they may be. */
export function getConsentBlockReason({
  consent,
  optedOut,
}: ConsentState): 'opted_out' | 'no_consent' | null {
  if (optedOut) {
    return 'opted_out';
  }
  return consent ? null : 'no_consent';
}

export function requireContactCapacity({
  contacts,
}: Pick<PatientDetail, 'contacts'>): void {
  if (contacts.length >= LIMITS.contactsPerPatient) {
    throw new ApiError(
      422,
      'limit',
      `A patient can have up to ${LIMITS.contactsPerPatient} contacts.`,
    );
  }
}

export function canReceiveTexts(contact: ConsentState): boolean {
  return getConsentBlockReason(contact) === null;
}
