import {MINUTE_MS} from '@core/rules/spans';
import useServices from '@hooks/useServices';
import {useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';

const FLUSH_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns a function that counts a screen view. The totals are sent in batches, without a token. */
export default function useScreenCounter(): (
  screen: string | undefined,
) => void {
  const {backend} = useServices();
  const [counts] = useState(() => new Map<string, number>());
  const lastScreen = useRef<string>(undefined);

  useEffect(() => {
    function flushCounts(): void {
      const screens = [...counts].map(([screen, count]) => ({screen, count}));
      counts.clear();
      if (screens.length > 0) {
        // Usage counts are not worth a retry or an error message.
        backend
          .sendRequest('reportUsage', {body: {screens}})
          .catch(() => undefined);
      }
    }
    const timer = setInterval(flushCounts, FLUSH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', flushCounts);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [backend, counts]);

  return screen => {
    if (screen && screen !== lastScreen.current) {
      counts.set(screen, (counts.get(screen) ?? 0) + 1);
    }
    lastScreen.current = screen;
  };
}
