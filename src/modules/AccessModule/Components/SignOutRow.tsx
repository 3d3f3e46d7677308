import ConfirmSheet from '@components/ConfirmSheet';
import ListRow from '@components/ListRow';
import useDisclosure from '@hooks/useDisclosure';
import useSession from '@hooks/useSession';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {selectQueuedActions} from '@modules/SyncModule/State/queueSlice';
import type {ReactElement} from 'react';
import {useSelector} from 'react-redux';

export default function SignOutRow(): ReactElement {
  const {endSession} = useSession();
  const {showResult} = useSnackbar();
  const queuedCount = useSelector(selectQueuedActions).length;
  const warning = useDisclosure();
  return (
    <>
      <ListRow
        icon="logout"
        title={translate('access.signOut')}
        onPress={
          queuedCount > 0 ? warning.open : () => showResult(endSession())
        }
      />
      {warning.isOpen && (
        <ConfirmSheet
          destructive
          title={translate('access.unsyncedTitle', {count: queuedCount})}
          message={translate('access.unsyncedMessage')}
          confirmLabel={translate('access.signOutAnyway')}
          onConfirm={endSession}
          onClose={warning.close}
        />
      )}
    </>
  );
}
