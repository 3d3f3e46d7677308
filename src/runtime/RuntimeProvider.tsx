import ActionButton from '@components/ActionButton';
import EmptyState from '@components/EmptyState';
import {ServicesContext, type AppServices} from '@hooks/useServices';
import {SessionContext} from '@hooks/useSession';
import translate from '@locales/translate';
import {layout} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import {focusManager, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AppState, View} from 'react-native';
import {Provider as StoreProvider} from 'react-redux';
import createRuntime, {type Runtime} from './createRuntime';

type Props = Readonly<{services: AppServices; children: ReactNode}>;

export default function RuntimeProvider({
  services,
  children,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const [runtime, setRuntime] = useState<Runtime>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    const startup = createRuntime(services).catch(() => setHasFailed(true));
    void startup.then(started => setRuntime(started ?? undefined));
    return () => void startup.then(started => started?.stop());
  }, [services, hasFailed]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <View style={[layout.fill, {backgroundColor: colors.background}]}>
      {hasFailed && (
        <EmptyState
          icon="lock-alert-outline"
          title={translate('common.startFailed')}
          message={translate('common.startFailedHint')}>
          <ActionButton
            label={translate('common.retry')}
            onPress={() => setHasFailed(false)}
          />
        </EmptyState>
      )}
      {runtime && (
        <ServicesContext value={services}>
          <SessionContext value={runtime.session}>
            <StoreProvider store={runtime.store}>
              <QueryClientProvider client={runtime.queryClient}>
                {children}
              </QueryClientProvider>
            </StoreProvider>
          </SessionContext>
        </ServicesContext>
      )}
    </View>
  );
}
