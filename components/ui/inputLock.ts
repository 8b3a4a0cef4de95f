import { createContext, use, useEffect } from 'react';
import { Keyboard } from 'react-native';

export const IsInputLockedContext = createContext(false);
export const SetInputLockedContext = createContext<(isLocked: boolean) => void>(() => undefined);

/** Makes the surrounding screen ignore input, because what is typed after Save would not be part of that save. */
export function useInputLock(isLocked: boolean): void {
  const setInputLocked = use(SetInputLockedContext);
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    setInputLocked(true);
    return () => setInputLocked(false);
  }, [isLocked, setInputLocked]);
}
