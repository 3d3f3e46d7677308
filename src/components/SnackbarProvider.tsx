import describeError from '@helpers/describeError';
import {
  SnackbarContext,
  type SnackbarAction,
  type SnackbarApi,
} from '@hooks/useSnackbar';
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';

type SnackbarContent = {id: number; message: string; action?: SnackbarAction};

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;

export default function SnackbarProvider({
  children,
}: Readonly<PropsWithChildren>): ReactElement {
  const [content, setContent] = useState<SnackbarContent>();

  const api = useMemo((): SnackbarApi => {
    function showMessage(message: string, action?: SnackbarAction): void {
      setContent(previous => ({id: (previous?.id ?? 0) + 1, message, action}));
    }
    function showError(error: unknown): void {
      showMessage(describeError(error));
    }
    function showResult(
      request: Promise<unknown>,
      successMessage?: string,
    ): void {
      request.then(
        () => successMessage && showMessage(successMessage),
        showError,
      );
    }
    return {showMessage, showError, showResult};
  }, []);

  return (
    <SnackbarContext value={api}>
      {children}
      {content && (
        <View
          key={content.id}
          style={[
            styles.container,
            content.action ? styles.interactive : styles.passive,
          ]}>
          <Snackbar
            visible
            action={content.action}
            duration={content.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
            onDismiss={() => setContent(undefined)}
            wrapperStyle={styles.snackbar}>
            {content.message}
          </Snackbar>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  // Clears the bottom bar and a page's footer button.
  container: {
    position: 'absolute',
    bottom: 140,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
  },
  snackbar: {position: 'relative'},
  interactive: {pointerEvents: 'box-none'},
  passive: {pointerEvents: 'none'},
});
