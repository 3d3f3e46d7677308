import type {Status} from '@components/StatusChip';
import type {MessageReason} from '@core/api/schemas/messageStatus';
import {
  CONSENT_METHODS,
  LANGUAGES,
  type ConsentCause,
  type ConsentMethod,
  type Language,
} from '@core/api/schemas/patients';
import type {CaseTextKind} from '@core/api/schemas/textKinds';
import toOptions from '@helpers/toOptions';
import translate from '@locales/translate';

export const LANGUAGE_LABELS: Record<Language, string> = {
  en: translate('texts.language.en'),
  es: translate('texts.language.es'),
};
export const LANGUAGE_OPTIONS = toOptions(LANGUAGES, LANGUAGE_LABELS);

export const CONSENT_CAUSE_LABELS: Record<ConsentCause, string> = {
  in_person: translate('patients.cause.inPerson'),
  by_phone: translate('patients.cause.byPhone'),
  signed_form: translate('patients.cause.signedForm'),
  withdrawn: translate('patients.cause.withdrawn'),
  number_changed: translate('patients.cause.numberChanged'),
  wrong_number: translate('patients.cause.wrongNumber'),
};
export const CONSENT_METHOD_OPTIONS = toOptions<ConsentMethod>(
  CONSENT_METHODS,
  CONSENT_CAUSE_LABELS,
);

export const TEXT_KIND_LABELS: Record<CaseTextKind, string> = {
  checked_in: translate('texts.kind.checkedIn'),
  in_room: translate('texts.kind.inRoom'),
  procedure_started: translate('texts.kind.procedureStarted'),
  closing: translate('texts.kind.closing'),
  in_recovery: translate('texts.kind.inRecovery'),
  general_update: translate('texts.kind.generalUpdate'),
  come_to_desk: translate('texts.kind.comeToDesk'),
  correction: translate('texts.kind.correction'),
  reminder: translate('texts.kind.reminder'),
  time_changed: translate('texts.kind.timeChanged'),
  running_late: translate('texts.kind.runningLate'),
};

export const REASON_LABELS: Record<MessageReason, string> = {
  no_sender: translate('texts.reason.noSender'),
  not_approved: translate('texts.reason.notApproved'),
  bad_number: translate('texts.reason.badNumber'),
  gateway_unavailable: translate('texts.reason.gatewayUnavailable'),
  undeliverable: translate('texts.reason.undeliverable'),
  outcome_unknown: translate('texts.reason.outcomeUnknown'),
  no_consent: translate('texts.reason.noConsent'),
  opted_out: translate('texts.reason.optedOut'),
  paused: translate('texts.reason.paused'),
  case_inactive: translate('texts.reason.caseInactive'),
  retracted: translate('texts.reason.retracted'),
  declined: translate('texts.reason.declined'),
  superseded: translate('texts.reason.superseded'),
  too_late: translate('texts.reason.tooLate'),
  daily_limit: translate('texts.reason.dailyLimit'),
};

export const FAILED_TEXT_STATUS: Status = {
  tone: 'danger',
  icon: 'message-alert-outline',
  label: translate('texts.notDelivered'),
};

export const RECIPIENT_STATUSES: Record<
  'no_consent' | 'opted_out' | 'reachable',
  Status
> = {
  no_consent: {
    tone: 'neutral',
    icon: 'cancel',
    label: translate('texts.noConsent'),
  },
  opted_out: {
    tone: 'danger',
    icon: 'hand-back-right-outline',
    label: translate('texts.optedOut'),
  },
  reachable: {
    tone: 'brand',
    icon: 'message-outline',
    label: translate('texts.reachable'),
  },
};
