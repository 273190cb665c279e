import { useEffect, useState } from 'react';

import { Pacer } from '@/lib/utils/pacer';

export type Outcome<Value> = { value: Value; error?: undefined } | { value?: undefined; error: unknown };

const pacer = new Pacer();
let queue = Promise.resolve();

/**
 * Runs slow work after the component has drawn, one caller at a time, with the screen's turn
 * in between. Null until it is done. Work for a component that has gone by then is skipped.
 */
export function useInTurn<Input, Value>(
  work: (input: Input) => Value | Promise<Value>,
  input: Input,
): Outcome<Value> | null {
  const [done, setDone] = useState<{ work: unknown; input: Input; outcome: Outcome<Value> } | null>(null);

  useEffect(() => {
    let isWanted = true;
    const finish = (outcome: Outcome<Value>) => setDone({ work, input, outcome });
    queue = queue
      .then(() => pacer.yieldIfDue())
      .then(async () => (isWanted ? finish({ value: await work(input) }) : undefined))
      .catch((error: unknown) => finish({ error }));
    return () => void (isWanted = false);
  }, [work, input]);

  return done?.work === work && done.input === input ? done.outcome : null;
}
