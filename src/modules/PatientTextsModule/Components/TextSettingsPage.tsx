import ListRow from '@components/ListRow';
import ScrollPage from '@components/ScrollPage';
import SectionCard from '@components/SectionCard';
import SegmentedControl from '@components/SegmentedControl';
import SwitchGroup from '@components/SwitchGroup';
import type {Language} from '@core/api/schemas/patients';
import {
  CASE_TEXT_KINDS,
  SCHEDULE_TEXT_KINDS,
  type CaseTextKind,
  type ScheduleTextKind,
} from '@core/api/schemas/textKinds';
import type {TextSettings} from '@core/api/schemas/texts';
import {DEFAULT_WORDING} from '@core/rules/texts/defaultWording';
import {getWording} from '@core/rules/texts/wording';
import joinDetails from '@helpers/joinDetails';
import useBackendMutation from '@hooks/useBackendMutation';
import translate from '@locales/translate';
import {useState, type ReactElement} from 'react';
import {LANGUAGE_OPTIONS, TEXT_KIND_LABELS} from '../Helpers/textLabels';
import useTextPreview from '../Hooks/useTextPreview';
import SendingStatusCallout from './SendingStatusCallout';
import WordingForm from './WordingForm';

type Props = Readonly<{settings: TextSettings}>;

const SCHEDULE_TEXT_HINTS: Record<ScheduleTextKind, string> = {
  reminder: translate('texts.reminderHint'),
  time_changed: translate('texts.timeChangedHint'),
  running_late: translate('texts.runningLateHint'),
};

export default function TextSettingsPage({settings}: Props): ReactElement {
  const update = useBackendMutation('saveScheduleTextKinds', ['facility']);
  const previewText = useTextPreview();
  const [language, setLanguage] = useState<Language>('en');
  const [editedKind, setEditedKind] = useState<CaseTextKind>();
  const getText = (kind: CaseTextKind): string =>
    getWording(settings.customWording, kind, language);
  return (
    <ScrollPage>
      <SendingStatusCallout />
      <SectionCard title={translate('texts.scheduleTexts')}>
        <SwitchGroup
          options={SCHEDULE_TEXT_KINDS.map(value => ({
            value,
            label: TEXT_KIND_LABELS[value],
            description: SCHEDULE_TEXT_HINTS[value],
          }))}
          savedValues={settings.scheduleTextKinds}
          onSave={scheduleTextKinds =>
            update.mutateAsync({body: {scheduleTextKinds}})
          }
        />
      </SectionCard>
      <SectionCard title={translate('texts.wording')}>
        <SegmentedControl
          label={translate('texts.languageLabel')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
        {CASE_TEXT_KINDS.map(kind => (
          <ListRow
            key={kind}
            hasChevron
            title={joinDetails(
              TEXT_KIND_LABELS[kind],
              getText(kind) !== DEFAULT_WORDING[kind][language] &&
                translate('texts.edited'),
            )}
            subtitle={previewText(getText(kind), language)}
            onPress={() => setEditedKind(kind)}
          />
        ))}
      </SectionCard>
      {editedKind && (
        <WordingForm
          wording={{kind: editedKind, language, text: getText(editedKind)}}
          onClose={() => setEditedKind(undefined)}
        />
      )}
    </ScrollPage>
  );
}
