import { useState } from 'react';

import { messageOf } from '@/lib/utils/errors';

/** Closes a dialog once its values are accepted. If they are refused, it stays open and `problem` says why. */
export function useSubmission<Values>(onSubmit: (values: Values) => Promise<void>, onClose: () => void) {
  const [problem, setProblem] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  function submit(values: Values) {
    setIsBusy(true);
    onSubmit(values).then(onClose, (error: unknown) => {
      setProblem(messageOf(error));
      setIsBusy(false);
    });
  }
  return { problem, isBusy, submit };
}
