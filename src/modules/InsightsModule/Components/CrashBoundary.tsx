import ActionButton from '@components/ActionButton';
import EmptyState from '@components/EmptyState';
import Screen from '@components/Screen';
import useServices from '@hooks/useServices';
import translate from '@locales/translate';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import toErrorReport from '../Helpers/toErrorReport';

type Props = Readonly<{screen: string; children: ReactNode}>;

function CrashMessage({resetErrorBoundary}: FallbackProps): ReactElement {
  const queryClient = useQueryClient();
  function reloadScreen(): void {
    void queryClient.invalidateQueries();
    resetErrorBoundary();
  }
  return (
    <Screen title={translate('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={translate('common.crashed')}
        message={translate('common.crashedHint')}>
        <ActionButton
          icon="refresh"
          label={translate('common.reload')}
          onPress={reloadScreen}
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
