import { createStylesHook, radii, spacing } from '@/theme';
import { Icon, Row, Text, Touchable, type IconName } from '../ui';

interface HeaderChipProps {
  icon: IconName;
  label: string;
  'aria-label': string;
  onPress: () => void;
}

export function HeaderChip({ icon, label, ...props }: HeaderChipProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.touchArea} {...props}>
      <Row gap="xs" style={styles.chip}>
        <Icon name={icon} size={14} color="onHeader" />
        <Text variant="caption" color="onHeader" numberOfLines={1} maxScale={1.4}>
          {label}
        </Text>
        <Icon name="arrow-down-s-line" size={16} color="onHeader" />
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  chip: { minHeight: 28, paddingHorizontal: spacing.md, borderRadius: radii.pill, backgroundColor: colors.headerChip },
}));
