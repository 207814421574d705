import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function that calls the latest `callback` and keeps its identity, for props whose change has an effect. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args) => latestCallback.current(...args), []);
}
