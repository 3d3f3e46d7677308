import {useCallback, useLayoutEffect, useRef} from 'react';

/** Returns a function that never changes identity and always calls the latest `callback`. */
export default function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}
