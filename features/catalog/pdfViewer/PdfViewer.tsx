import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState, LoadingState, SCROLL_VIEW_TAB_INDEX, Stack } from '@/components/ui';
import type { StoredFile } from '@/services/files/types';
import { spacing } from '@/theme';
import type { FailureReason } from './protocol';
import { useViewerBridge } from './useViewerBridge';
import { ViewerControls } from './ViewerControls';
import { ViewerFrame } from './ViewerFrame';

interface PdfViewerProps {
  file: StoredFile;
  title: string;
}

function ViewerContent({ file, title, onFailure }: PdfViewerProps & { onFailure: (reason: FailureReason) => void }) {
  const { t } = useTranslation();
  const { frameRef, view, sendToPage, receiveFromPage } = useViewerBridge(file, onFailure);
  return (
    <Stack fill gap="none">
      <Stack fill style={styles.pages}>
        <ViewerFrame
          ref={frameRef}
          title={title}
          onMessage={receiveFromPage}
          onFailure={() => onFailure('viewerFailed')}
        />
      </Stack>
      {view ? (
        <ViewerControls
          view={view}
          onPageChange={(pageNumber) => sendToPage({ type: 'setPage', pageNumber })}
          onZoomChange={(zoom) => sendToPage({ type: 'setZoom', zoom })}
        />
      ) : (
        <Stack style={StyleSheet.absoluteFill}>
          <LoadingState label={t('catalog.viewer.opening')} />
        </Stack>
      )}
    </Stack>
  );
}

export function PdfViewer(props: PdfViewerProps) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<FailureReason | null>(null);
  if (!failure) return <ViewerContent {...props} onFailure={setFailure} />;
  return (
    <ScrollView tabIndex={SCROLL_VIEW_TAB_INDEX} contentContainerStyle={styles.failure}>
      <EmptyState
        icon={failure === 'passwordProtected' ? 'lock-line' : 'file-damage-line'}
        tone="warning"
        title={t(`catalog.viewer.failures.${failure}.title`)}
        message={t(`catalog.viewer.failures.${failure}.message`)}
      >
        {failure === 'viewerFailed' && (
          <Button variant="secondary" label={t('common.tryAgain')} onPress={() => setFailure(null)} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pages: { paddingTop: spacing.sm }, failure: { padding: spacing.lg } });
