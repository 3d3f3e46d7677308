import ActionButton from '@components/ActionButton';
import EmptyState from '@components/EmptyState';
import Screen from '@components/Screen';
import useServices from '@hooks/useServices';
import translate from '@locales/translate';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import toErrorReport from '../Helpers/toErrorReport';

type Props = Readonly<{screen: string; children: ReactNode}>;

function CrashMessage({resetErrorBoundary}: FallbackProps): ReactElement {
  const queryClient = useQueryClient();
  // Cached data may be what crashed the screen, so it is fetched again first.
  const reload = useMutation({
    mutationFn: () => queryClient.refetchQueries(),
    onSettled: () => resetErrorBoundary(),
  });
  return (
    <Screen title={translate('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={translate('common.crashed')}
        message={translate('common.crashedHint')}>
        <ActionButton
          icon="refresh"
          label={translate('common.reload')}
          loading={reload.isPending}
          onPress={reload.mutate}
        />
      </EmptyState>
    </Screen>
  );
}

export default function CrashBoundary({screen, children}: Props): ReactElement {
  const {backend} = useServices();
  function reportCrash(error: unknown): void {
    backend
      .sendRequest('reportError', {body: toErrorReport(error, screen)})
      .catch(() => undefined);
  }
  return (
    <ErrorBoundary FallbackComponent={CrashMessage} onError={reportCrash}>
      {children}
    </ErrorBoundary>
  );
}
