import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Row } from '@/components/ui';
import { createStylesHook, spacing } from '@/theme';
import { GoToPageSheet } from './GoToPageSheet';
import { MAX_ZOOM, MIN_ZOOM, type ViewState } from './protocol';

const ZOOM_LEVELS = [MIN_ZOOM, 1, 1.5, 2, 3, 5, MAX_ZOOM];

interface ViewerControlsProps {
  view: ViewState;
  onPageChange: (pageNumber: number) => void;
  onZoomChange: (zoom: number) => void;
}

export function ViewerControls({
  view: { pageNumber, pageCount, zoom },
  onPageChange,
  onZoomChange,
}: ViewerControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row wrap justify="space-between" style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}>
      <Row gap="none">
        <IconButton
          icon="arrow-up-s-line"
          label={t('catalog.viewer.previousPage')}
          disabled={pageNumber <= 1}
          onPress={() => onPageChange(pageNumber - 1)}
        />
        <Button
          variant="link"
          label={t('catalog.viewer.pageOfCount', { pageNumber, pageCount })}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton
          icon="arrow-down-s-line"
          label={t('catalog.viewer.nextPage')}
          disabled={pageNumber >= pageCount}
          onPress={() => onPageChange(pageNumber + 1)}
        />
      </Row>
      <Row gap="none">
        <IconButton
          icon="zoom-out-line"
          label={t('catalog.viewer.zoomOut')}
          disabled={zoom <= MIN_ZOOM}
          onPress={() => onZoomChange(ZOOM_LEVELS.findLast((level) => level < zoom) ?? MIN_ZOOM)}
        />
        <IconButton
          icon="zoom-in-line"
          label={t('catalog.viewer.zoomIn')}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => onZoomChange(ZOOM_LEVELS.find((level) => level > zoom) ?? MAX_ZOOM)}
        />
      </Row>
      {isSheetOpen && (
        <GoToPageSheet pageCount={pageCount} onSelect={onPageChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { padding: spacing.xs, borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
}));
