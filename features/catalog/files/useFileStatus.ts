import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogFile } from '@/domain/catalogFiles/schema';
import { formatFileSize } from '@/domain/media/formatFileSize';
import { useObservableSelector, useWorkspace } from '@/hooks';
import type { MediaIndex } from '@/services/files/mediaIndex';

export function useMediaIndex(): MediaIndex {
  const { index } = useWorkspace().mediaFiles;
  useEffect(() => {
    index.load().catch(console.error);
  }, [index]);
  return index;
}

/** `progress` is null unless the file is being downloaded. `isStored` is undefined until the index has loaded. */
export function useFileStatus({ fileUrl, sizeBytes }: CatalogFile) {
  const { t, i18n } = useTranslation();
  const index = useMediaIndex();
  const isStored = useObservableSelector(index.storedBytes, (byteCounts) => byteCounts?.has(fileUrl));
  const receivedBytes = useObservableSelector(index.receivedBytes, (byteCounts) => byteCounts.get(fileUrl));
  const total = formatFileSize(sizeBytes, i18n.language);
  if (receivedBytes === undefined) return { isStored, progress: null, sizeLabel: total };
  return {
    isStored,
    progress: Math.min(1, receivedBytes / Math.max(1, sizeBytes)),
    sizeLabel: t('catalog.partOfTotal', { part: formatFileSize(receivedBytes, i18n.language), total }),
  };
}
