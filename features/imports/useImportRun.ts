import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { IMPORT_OUTCOMES, importCountsSchema, type ImportCounts, type ImportPreview } from '@/domain/imports/schema';
import { useStackNavigation, useWorkspace } from '@/hooks';
import type { ImportSource } from './importSource';

function sumCounts(initialCounts: ImportCounts, batchCounts: ImportCounts[]): ImportCounts {
  const totals = { ...initialCounts };
  for (const counts of batchCounts) for (const outcome of IMPORT_OUTCOMES) totals[outcome] += counts[outcome];
  return totals;
}

/** Posts the batches of `preview` one at a time. After a pause or a failure, `start` resumes at the next batch. */
export function useImportRun({ kind, eventId }: ImportSource, preview: ImportPreview) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { requestApi, syncNow } = useWorkspace();
  const [batchCounts, setBatchCounts] = useState<ImportCounts[]>([]);
  const isPauseRequested = useRef(false);

  /** Resolves to false when it was paused. */
  async function sendRemainingBatches(): Promise<boolean> {
    isPauseRequested.current = false;
    for (const items of preview.batches.slice(batchCounts.length)) {
      if (isPauseRequested.current) return false;
      const path = `/imports/${kind}/batches`;
      const counts = await requestApi({ method: 'POST', path, body: { eventId, items } }, importCountsSchema);
      setBatchCounts((earlierCounts) => [...earlierCounts, counts]);
    }
    return true;
  }

  const mutation = useMutation({
    mutationFn: sendRemainingBatches,
    gcTime: 0,
    onSettled(isFinished) {
      void syncNow();
      // The run continues when the user leaves its screen.
      if (navigation.isFocused()) return;
      if (isFinished) showToast({ tone: 'success', message: t('imports.finished') });
      else showToast({ tone: 'error', message: t('imports.interrupted') });
    },
  });

  return {
    status: mutation.status,
    error: mutation.error,
    isFinished: batchCounts.length === preview.batches.length,
    sentItemCount: preview.batches.slice(0, batchCounts.length).reduce((sum, items) => sum + items.length, 0),
    itemCount: preview.counts.added + preview.counts.updated,
    counts: sumCounts({ ...preview.counts, added: 0, updated: 0 }, batchCounts),
    start: () => mutation.mutate(),
    pause: () => {
      isPauseRequested.current = true;
    },
  };
}

export type ImportRun = ReturnType<typeof useImportRun>;
