import ActionButton from '@components/ActionButton';
import EmptyState from '@components/EmptyState';
import type {UploadFile} from '@core/api/routeTable';
import useServices from '@hooks/useServices';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {nanoid} from '@reduxjs/toolkit';
import {useState, type ReactElement} from 'react';
import ImportReview from './ImportReview';

type Props = Readonly<{date: string}>;

export default function ImportTool({date}: Props): ReactElement {
  const {pickers} = useServices().device;
  const {showResult} = useSnackbar();
  // The id keeps a corrected file of the same name and size from sharing the last one's query and answers.
  const [file, setFile] = useState<UploadFile & {id: string}>();
  const chooseFile = (): void =>
    showResult(
      pickers
        .pickSpreadsheet()
        .then(picked => picked && setFile({...picked, id: nanoid()})),
    );
  if (file) {
    return (
      <ImportReview
        key={file.id}
        file={file}
        date={date}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <EmptyState
      icon="file-table-outline"
      title={translate('staffing.import.choose')}
      message={translate('staffing.import.chooseHint')}>
      <ActionButton
        icon="folder-open-outline"
        label={translate('staffing.import.chooseFile')}
        onPress={chooseFile}
      />
    </EmptyState>
  );
}
