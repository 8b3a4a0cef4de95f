import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { Row, Text } from '../ui';
import { HeaderButton } from './HeaderButton';
import { useIsViewportShort } from './useIsViewportShort';

export interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  /** `HeaderButton` elements at the end of the title row. */
  actions?: ReactNode;
  chip?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions, chip }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isViewportShort = useIsViewportShort();
  return (
    <View role="banner" style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        <Row gap="none" style={styles.titleRow}>
          {onBack && <HeaderButton icon="arrow-left-line" label={t('common.back')} onPress={onBack} />}
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            color="onHeader"
            numberOfLines={2}
            maxScale={1.1}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {!isViewportShort && chip}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet, backgroundColor: colors.header },
  content: { ...contentColumn, paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1, paddingHorizontal: spacing.xs },
}));
