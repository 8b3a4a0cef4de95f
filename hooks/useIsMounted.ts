import { useEffect, useRef } from 'react';

/** Returns a function that tells an asynchronous task whether its screen still exists. */
export function useIsMounted(): () => boolean {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return () => isMounted.current;
}
