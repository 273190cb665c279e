import { useState } from 'react';

/** `value`, or while `isHeld` the value that it had when the hold began. */
export function useHeld<T>(value: T, isHeld: boolean): T {
  const [held, setHeld] = useState<{ value: T } | null>(null);
  if (isHeld !== (held !== null)) setHeld(isHeld ? { value } : null);
  return isHeld && held ? held.value : value;
}
