import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Callout from '@components/Callout';
import FormSheet from '@components/FormSheet';
import OutlinedInput from '@components/inputs/OutlinedInput';
import Row from '@components/Row';
import SectionHeading from '@components/SectionHeading';
import type {Wording} from '@core/api/schemas/textKinds';
import {wordingInput} from '@core/api/schemas/texts';
import {DEFAULT_WORDING} from '@core/rules/texts/defaultWording';
import {getPlaceholders, type Placeholder} from '@core/rules/texts/wording';
import joinDetails from '@helpers/joinDetails';
import useBackendMutation from '@hooks/useBackendMutation';
import useSchemaForm from '@hooks/useSchemaForm';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {useRef, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {SegmentedMessage} from 'sms-segments-calculator';
import {LANGUAGE_LABELS, TEXT_KIND_LABELS} from '../Helpers/textLabels';
import useTextPreview from '../Hooks/useTextPreview';
import TextBubble from './TextBubble';

type Props = Readonly<{wording: Wording; onClose(): void}>;

const PLACEHOLDER_LABELS: Record<Placeholder, string> = {
  facility: translate('texts.placeholder.facility'),
  firstName: translate('texts.placeholder.firstName'),
  time: translate('texts.placeholder.time'),
  arrivalDate: translate('texts.placeholder.arrivalDate'),
  arrivalTime: translate('texts.placeholder.arrivalTime'),
};

function describeLength(body: string): string {
  const {segmentsCount, numberOfCharacters, encodingName} =
    new SegmentedMessage(body);
  return joinDetails(
    translate('texts.characterCount', {count: numberOfCharacters}),
    translate('texts.segmentCount', {count: segmentsCount}),
    encodingName === 'UCS-2' && translate('texts.unicodeHint'),
  );
}

export default function WordingForm({wording, onClose}: Props): ReactElement {
  const {kind, language} = wording;
  const defaultText = DEFAULT_WORDING[kind][language];
  const {showMessage} = useSnackbar();
  const previewText = useTextPreview();
  const update = useBackendMutation('saveWording', ['facility']);
  const form = useSchemaForm(wordingInput, wording, async body => {
    await update.mutateAsync({
      body: {...body, text: body.text === defaultText ? null : body.text},
    });
    showMessage(translate('common.saved'));
    onClose();
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'text',
  });
  const text = field.value ?? '';
  const selection = useRef({start: text.length, end: text.length});
  const preview = previewText(text, language);

  function insertPlaceholder(placeholder: Placeholder): void {
    const textBeforeCursor = `${text.slice(0, selection.current.start)}{${placeholder}}`;
    field.onChange(textBeforeCursor + text.slice(selection.current.end));
    selection.current = {
      start: textBeforeCursor.length,
      end: textBeforeCursor.length,
    };
  }

  return (
    <FormSheet
      title={TEXT_KIND_LABELS[kind]}
      subtitle={LANGUAGE_LABELS[language]}
      form={form}
      onClose={onClose}>
      <OutlinedInput
        multiline
        label={translate('texts.text')}
        value={text}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSelectionChange={({nativeEvent}) => {
          selection.current = nativeEvent.selection;
        }}
      />
      <Row wrap>
        {getPlaceholders(kind).map(placeholder => (
          <ActionButton
            key={placeholder}
            variant="outlined"
            icon="plus"
            label={PLACEHOLDER_LABELS[placeholder]}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </Row>
      <SectionHeading title={translate('texts.preview')} />
      <TextBubble body={preview} />
      <AppText variant="bodySmall" tone="muted">
        {describeLength(preview)}
      </AppText>
      <Callout tone="neutral" message={translate('texts.wordingHint')} />
      <ActionButton
        variant="text"
        icon="restore"
        label={translate('texts.reset')}
        disabled={text === defaultText}
        onPress={() => field.onChange(defaultText)}
      />
    </FormSheet>
  );
}
