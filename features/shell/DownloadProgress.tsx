import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar, Row, Stack, Text } from '@/components/ui';
import { useObservable, useWorkspace } from '@/hooks';
import { spacing } from '@/theme';

/** Tells the user that a list is incomplete while further pages of records are arriving. */
export function DownloadProgress() {
  const { t } = useTranslation();
  const progress = useObservable(useWorkspace().engine.downloadProgress);
  if (progress === null) return null;
  return (
    <Row gap="md" style={styles.row}>
      <Text aria-hidden variant="caption" color="caption">
        {t('loading.label')}
      </Text>
      <Stack fill>
        <ProgressBar label={t('loading.label')} fraction={progress} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
