import ActionButton from '@components/ActionButton';
import Callout from '@components/Callout';
import Row from '@components/Row';
import type {CaseDetail, TextPrompt} from '@core/api/schemas/cases';
import {getUndoSecondsLeft} from '@core/rules/journey/progress';
import {getTextPrompt} from '@core/rules/journey/textActions';
import {SECOND_MS} from '@core/rules/spans';
import useNow from '@hooks/useNow';
import translate from '@locales/translate';
import useEnqueueCaseAction from '@modules/SyncModule/Hooks/useEnqueueCaseAction';
import type {ReactElement} from 'react';
import formatRecipientNames from '../Helpers/formatRecipientNames';
import {TEXT_KIND_LABELS} from '../Helpers/textLabels';

type Props = Readonly<{detail: CaseDetail}>;

function describePrompt(
  {type, milestone, at}: TextPrompt,
  names: string,
  now: number,
): {title: string; message: string} {
  const kind = milestone ? TEXT_KIND_LABELS[milestone] : '';
  switch (type) {
    case 'held': {
      const seconds = getUndoSecondsLeft(at, now);
      return {
        title: translate('texts.prompt.held', {kind, seconds}),
        message: translate('texts.prompt.heldHint', {names}),
      };
    }
    case 'general_update':
      return {
        title: translate('texts.prompt.update'),
        message: translate('texts.prompt.updateHint', {names}),
      };
    case 'correction':
      return {
        title: translate('texts.prompt.correction'),
        message: translate('texts.prompt.correctionHint', {kind, names}),
      };
  }
}

export default function TextPromptCallout({
  detail,
}: Props): ReactElement | null {
  const now = useNow(SECOND_MS);
  const enqueueCaseAction = useEnqueueCaseAction();
  const prompt = getTextPrompt(detail, now);
  const names = formatRecipientNames(detail);
  if (!prompt || !names) {
    return null;
  }
  const answerPrompt = (send: boolean): void =>
    enqueueCaseAction(
      'answerTextPrompt',
      {caseId: detail.id},
      {prompt: prompt.type, send},
    );
  return (
    <Callout
      tone="brand"
      icon="message-text-outline"
      {...describePrompt(prompt, names, now)}>
      <Row wrap>
        <ActionButton
          grow
          variant="outlined"
          label={translate('texts.dontSend')}
          onPress={() => answerPrompt(false)}
        />
        <ActionButton
          grow
          label={translate('texts.sendNow')}
          onPress={() => answerPrompt(true)}
        />
      </Row>
    </Callout>
  );
}
