import { StyleSheet } from 'react-native';
import { spacing, useLayout } from '@/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface TileAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

export function ActionTiles({ actions }: { actions: TileAction[] }) {
  const { hasLargeText } = useLayout();
  const isStacked = hasLargeText || actions.length === 1;
  const Container = isStacked ? Stack : Row;
  return (
    <Container gap="sm" align="stretch">
      {actions.map(({ icon, label, onPress }) => (
        <Card key={label} onPress={onPress} style={isStacked ? styles.wideTile : styles.tile}>
          <IconBox icon={icon} />
          <Text variant="label" align={isStacked ? 'left' : 'center'}>
            {label}
          </Text>
        </Card>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  wideTile: { flexDirection: 'row', alignItems: 'center' },
});
