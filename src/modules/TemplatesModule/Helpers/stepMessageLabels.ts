import translate from '@locales/translate';

export const STEP_MESSAGE_LABELS = {
  procedure_started: translate('texts.kind.procedureStarted'),
  closing: translate('texts.kind.closing'),
  general_update: translate('texts.kind.generalUpdate'),
};
