import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { AppMark, CountBadge, Icon, Row, Text, Touchable, type IconName } from '../ui';

const BAR_HEIGHT = 60;
const RAIL_WIDTH = 220;

export interface TabItem {
  key: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  /** `label` describes the count for screen readers. */
  badge?: { count: number; label: string };
}

interface TabBarProps<Item extends TabItem> {
  items: Item[];
  activeKey: string | undefined;
  onSelect: (item: Item) => void;
  /** Stacks the tabs at the side of a wide screen. */
  isRail?: boolean;
}

interface TabButtonProps<Item extends TabItem> extends Pick<TabBarProps<Item>, 'onSelect' | 'isRail'> {
  item: Item;
  isActive: boolean;
}

function TabButton<Item extends TabItem>({ item, isActive, onSelect, isRail }: TabButtonProps<Item>) {
  const styles = useStyles();
  const { label, icon, activeIcon, badge } = item;
  const color = isActive ? 'primary' : 'caption';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={badge?.count ? `${label}, ${badge.label}` : label}
      style={isRail ? [styles.railTab, isActive && styles.activeRailTab] : styles.barTab}
      onPress={() => onSelect(item)}
    >
      <View style={styles.icon}>
        <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
        <CountBadge count={badge?.count ?? 0} />
      </View>
      <Text variant={isRail ? 'label' : 'tab'} color={color} numberOfLines={1} maxScale={isRail ? 1.3 : 1}>
        {label}
      </Text>
    </Touchable>
  );
}

function RailHeading() {
  const { t } = useTranslation();
  return (
    <Row style={useStyles().railHeading}>
      <AppMark size={36} />
      <Text variant="title" color="primary" maxScale={1.1}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}

export function TabBar<Item extends TabItem>({ items, activeKey, onSelect, isRail }: TabBarProps<Item>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={
        isRail ? [styles.rail, { paddingTop: insets.top + spacing.lg }] : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {isRail && <RailHeading />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {items.map((item) => (
          <TabButton key={item.key} item={item} isActive={item.key === activeKey} onSelect={onSelect} isRail={isRail} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  barTabs: { flexDirection: 'row', height: BAR_HEIGHT },
  // Sized by its label instead of equally, so that six labels fit on a narrow phone.
  barTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  rail: {
    width: RAIL_WIDTH,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.surface,
  },
  railHeading: { marginBottom: spacing.xl, paddingHorizontal: spacing.sm },
  railTabs: { gap: spacing.xs },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  activeRailTab: { backgroundColor: colors.tint },
  icon: { paddingHorizontal: spacing.xs },
}));
