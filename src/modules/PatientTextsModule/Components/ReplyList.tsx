import CardList from '@components/CardList';
import EmptyState from '@components/EmptyState';
import QueryView from '@components/QueryView';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import useRepliesQuery from '../Hooks/useRepliesQuery';
import ReplyRow from './ReplyRow';

export default function ReplyList(): ReactElement {
  const query = useRepliesQuery();
  return (
    <QueryView query={query}>
      {({replies}) => (
        <CardList
          items={replies}
          emptyState={
            <EmptyState
              icon="message-reply-text-outline"
              title={translate('texts.noReplies')}
              message={translate('texts.noRepliesHint')}
            />
          }
          renderItem={reply => <ReplyRow reply={reply} />}
        />
      )}
    </QueryView>
  );
}
