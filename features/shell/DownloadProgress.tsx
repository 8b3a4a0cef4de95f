import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui';
import { useObservable, useWorkspace } from '@/hooks';
import { spacing } from '@/theme';

/** Tells the user that a list is incomplete while further pages of records are arriving. */
export function DownloadProgress() {
  const { t } = useTranslation();
  const progress = useObservable(useWorkspace().engine.downloadProgress);
  if (progress === null) return null;
  return (
    <View style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}>
      <ProgressBar label={t('loading.label')} fraction={progress} />
    </View>
  );
}
