import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';

/** A read-only value under its label. Renders nothing when the value is empty. */
export function DetailItem({ label, children }: { label: string; children: ReactNode }) {
  if (!children) return null;
  return (
    <Stack gap="xs" role="group" aria-label={label} style={styles.item}>
      <Text variant="caption" color="caption">
        {label}
      </Text>
      {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
    </Stack>
  );
}

const styles = StyleSheet.create({ item: { maxWidth: '100%' } });
