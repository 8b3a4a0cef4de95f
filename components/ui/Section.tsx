import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Stack } from './Stack';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="sm" style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

/** The heading of a group of rows in a list, such as a day. */
export function GroupHeading({ label }: { label: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" color="caption">
      {label}
    </Text>
  );
}

// A heading stands closer to its own content than to the content above it.
const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
