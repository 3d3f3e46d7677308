import {NetworkError} from '@core/api/Backend';
import type {QueryState} from '@helpers/combineQueries';
import describeError from '@helpers/describeError';
import isAccessError from '@helpers/isAccessError';
import translate from '@locales/translate';
import type {ReactNode} from 'react';
import ActionButton from './ActionButton';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

type Props<Data> = Readonly<{
  query: QueryState<Data>;
  loadingMessage?: string;
  children(data: Data): ReactNode;
}>;

/** Renders the loading and error states of `query`. Cached data outranks an error, unless access to it was lost. */
export default function QueryView<Data>({
  query,
  loadingMessage,
  children,
}: Props<Data>): ReactNode {
  const {data, error} = query;
  if (data !== undefined && !isAccessError(error)) {
    return children(data);
  }
  if (!error || query.isFetching) {
    return <LoadingState message={loadingMessage} />;
  }
  return (
    <EmptyState
      icon={
        error instanceof NetworkError
          ? 'cloud-off-outline'
          : 'alert-circle-outline'
      }
      title={translate('common.loadFailed')}
      message={describeError(error)}>
      <ActionButton
        variant="outlined"
        icon="refresh"
        label={translate('common.retry')}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}
