import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import ListRow from '@components/ListRow';
import LoadingState from '@components/LoadingState';
import SectionCard from '@components/SectionCard';
import type {UploadFile} from '@core/api/routeTable';
import type {Confirmation} from '@core/api/schemas/cases';
import type {ImportOptions} from '@core/api/schemas/imports';
import {TOPICS} from '@core/api/schemas/sync';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import joinDetails from '@helpers/joinDetails';
import useBackendMutation from '@hooks/useBackendMutation';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {useState, type ReactElement} from 'react';
import BatchReview from './BatchReview';
import ImportQuestions from './ImportQuestions';
import ImportSummary from './ImportSummary';

type Props = Readonly<{file: UploadFile; date: string; onChooseFile(): void}>;

export default function ImportReview({
  file,
  date,
  onChooseFile,
}: Props): ReactElement {
  const {formatSpan} = useFacilityTime();
  const [options, setOptions] = useState<ImportOptions>({
    defaultDate: date,
    matches: [],
    includesMoves: true,
  });
  const query = useBackendQuery(
    'previewImport',
    {body: options, file},
    {topics: [], isSnapshot: true, keepsPreviousData: true},
  );
  const application = useBackendMutation('applyImport', TOPICS);
  const preview = query.data;
  const count = preview?.changes.length ?? 0;

  async function importCases(confirm: Confirmation): Promise<string> {
    return translate(
      'staffing.import.done',
      await application.mutateAsync({body: {...options, confirm}, file}),
    );
  }

  return (
    <BatchReview
      header={
        <>
          <SectionCard>
            <ListRow
              icon="file-table-outline"
              title={file.name}
              action={
                <ActionButton
                  variant="text"
                  label={translate('staffing.import.change')}
                  onPress={onChooseFile}
                />
              }
            />
            {preview && (
              <ImportQuestions
                preview={preview}
                options={options}
                onChange={changes => setOptions({...options, ...changes})}
              />
            )}
          </SectionCard>
          {preview && <ImportSummary preview={preview} />}
          {!preview && query.isFetching && (
            <LoadingState message={translate('staffing.import.reading')} />
          )}
        </>
      }
      cases={preview?.changes ?? []}
      renderDetails={({movedFrom}) =>
        movedFrom && (
          <AppText tone="warning">
            {translate('journey.event.was', {
              value: joinDetails(
                movedFrom.roomName,
                formatSpan(getPlannedSpan(movedFrom)),
                movedFrom.surgeonName,
              ),
            })}
          </AppText>
        )
      }
      preview={query}
      applyLabel={
        count > 0 ? translate('staffing.import.apply', {count}) : undefined
      }
      onApply={importCases}
    />
  );
}
