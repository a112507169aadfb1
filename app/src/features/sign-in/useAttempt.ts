import { ApiError, UnreachableError } from '@seohak/contract';
import { useEffect, useRef, useState } from 'react';
import { useMessages } from '../../i18n';
import { toast } from '../../ui';

interface Attempt {
  run: (work: () => Promise<void>) => Promise<void>;
  busy: boolean;
  /** Why the server said no, in the user's language, to stand beside the field. */
  refusal: string | undefined;
  clear: () => void;
}

/** One request at a time. A failure that is not the user's doing becomes a toast with a retry. */
export function useAttempt(): Attempt {
  const t = useMessages('signIn');
  const { retry } = useMessages('common');
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const running = useRef(false);
  const retryToast = useRef<string | number>(undefined);

  function dismissRetry(): void {
    if (retryToast.current !== undefined) toast.dismiss(retryToast.current);
  }
  useEffect(() => dismissRetry, []);

  async function run(work: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    dismissRetry();
    setBusy(true);
    setRefusal(undefined);
    try {
      await work();
    } catch (error) {
      const refusals: Partial<Record<string, string>> = t.refusals;
      const reason = error instanceof ApiError ? refusals[error.code] : undefined;
      setRefusal(reason);
      if (reason === undefined) {
        retryToast.current = toast.error(
          error instanceof UnreachableError ? t.unreachable : t.failed,
          {
            action: { label: retry, onClick: () => void run(work) },
          },
        );
      }
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {
    run,
    busy,
    refusal,
    clear: () => {
      setRefusal(undefined);
    },
  };
}
