import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="sm">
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
