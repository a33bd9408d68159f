import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure, Result } from '../../types/failure';

/** A call that the user waits for: one at a time, with its failure kept to show. */
export function useAttempt() {
  const { t } = useTranslation('errors');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isRunning = useRef(false);

  async function run<T>(call: () => Promise<Result<T>>, onDone?: (value: T) => void) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setFailure(null);
    const result = await call();
    isRunning.current = false;
    setBusy(false);
    if (result.ok) onDone?.(result.value);
    else setFailure(result.failure);
  }

  return {
    busy,
    failure,
    error: failure && t(failure.code),
    run: <T>(...args: Parameters<typeof run<T>>) => void run(...args),
    reset: () => setFailure(null),
  };
}
