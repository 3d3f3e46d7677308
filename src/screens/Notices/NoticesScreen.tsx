import QueryView from '@components/QueryView';
import Screen from '@components/Screen';
import translate from '@locales/translate';
import NoticeList from '@modules/NoticesModule/Components/NoticeList';
import useNoticesQuery from '@modules/NoticesModule/Hooks/useNoticesQuery';
import type {ReactElement} from 'react';

export default function NoticesScreen(): ReactElement {
  const query = useNoticesQuery();
  return (
    <Screen title={translate('notices.title')}>
      <QueryView query={query}>
        {({notices}) => <NoticeList notices={notices} />}
      </QueryView>
    </Screen>
  );
}
