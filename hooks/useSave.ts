import { startTransition, useEffect, useRef, useState } from 'react';
import type { z } from 'zod';
import type { Command } from '@/domain/commands/command';
import type { RefusalBody } from '@/domain/protocol/http';
import { RequestError } from '@/services/api/requestError';
import type { QueuedWrite } from '@/sync/queuedWrite';
import type { SubmitOptions } from '@/sync/submission';
import { waitForOutcome } from '@/sync/writeOutcome';
import { describeError, showErrorToast } from './describeError';
import { useIsMounted } from './useIsMounted';
import { useWorkspace } from './useWorkspace';

const SLOW_SAVE_THRESHOLD_MS = 3000;

export interface SaveOptions extends SubmitOptions {
  /** Runs after `write` is queued and before the draft is removed, so that a kill in between loses nothing. */
  queueRelatedWrites?: (write: QueuedWrite) => Promise<void>;
}

/** Resolves to the queued write, or to null after showing why there is none. */
export type RunCommand<Options = SubmitOptions> = <Schema extends z.ZodObject>(
  command: Command<Schema>,
  input: z.input<Schema>,
  options: Options,
) => Promise<QueuedWrite | null>;

export interface Saver {
  /** Also resolves to null when the screen was left meanwhile, so the caller navigates only if it is still shown. */
  save: RunCommand<SaveOptions>;
  /** `slow` offers `stopWaiting`. */
  status: 'idle' | 'saving' | 'slow';
  error: RefusalBody | null;
  stopWaiting: () => void;
}

interface DraftBinding {
  draftKey: string;
  storeDraft: () => Promise<void>;
  showErrors: (refusal: RefusalBody) => void;
}

/** Queues a write and, when it can be sent at once, waits for the answer so that a refusal keeps the form open. */
export function useSave(form: DraftBinding): Saver {
  const { engine, drafts } = useWorkspace();
  const [status, setStatus] = useState<Saver['status']>('idle');
  const [error, setError] = useState<RefusalBody | null>(null);
  const activeSave = useRef<AbortController | null>(null);
  // Not an abort reason, because React Native's AbortController drops reasons.
  const isMounted = useIsMounted();
  useEffect(() => () => activeSave.current?.abort(), []);

  async function submitAndWait(
    command: Command,
    input: Record<string, unknown>,
    { queueRelatedWrites, ...options }: SaveOptions,
    signal: AbortSignal,
  ) {
    await form.storeDraft();
    const draft = drafts.find(form.draftKey);
    const write = await engine.submit(command, input, { ...options, draft });
    // The write is safe by now, so a failure of the next two steps must not report the save as failed.
    await queueRelatedWrites?.(write).catch(showErrorToast);
    if (draft) await drafts.remove(draft.key).catch(console.error);

    const outcome = await waitForOutcome(engine, write.id, signal);
    if (outcome.kind !== 'refused') return isMounted() ? write : null;
    // An edited write stays under "Needs attention", because later writes may depend on it.
    const isEdit = Boolean(draft?.replacedWriteId);
    if (draft) await drafts.save({ ...draft, replacedWriteId: isEdit ? write.id : null });
    if (!isEdit) await engine.discardWrite(write.id, { keepFiles: true });
    throw new RequestError(outcome.refusal);
  }

  function showFailure(cause: unknown): null {
    const refusal = describeError(cause);
    setError(refusal);
    form.showErrors(refusal);
    return null;
  }

  const save: RunCommand<SaveOptions> = (command, input, options) => {
    if (activeSave.current) return Promise.resolve(null);
    activeSave.current = new AbortController();
    setStatus('saving');
    setError(null);
    const slowTimer = setTimeout(() => setStatus('slow'), SLOW_SAVE_THRESHOLD_MS);
    return submitAndWait(command, input, options, activeSave.current.signal)
      .catch(showFailure)
      .finally(() => {
        clearTimeout(slowTimer);
        activeSave.current = null;
        // A transition, so that a form that is about to close is not rendered once more.
        startTransition(() => setStatus('idle'));
      });
  };

  return { save, status, error, stopWaiting: () => activeSave.current?.abort() };
}

/** Queues a write without waiting for the server, for one-tap actions. A local refusal appears as a toast. */
export function useQueueCommand(): RunCommand {
  const { engine } = useWorkspace();
  return (command, input, options) => engine.submit(command, input, options).catch(showErrorToast);
}
