import {SECOND_MS} from '@core/rules/spans';
import {useEffect, useState} from 'react';
import useServices from './useServices';

/** Returns the current time in epoch milliseconds, updated every `intervalMs`. */
export default function useNow(intervalMs: number = 30 * SECOND_MS): number {
  const {clock} = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
