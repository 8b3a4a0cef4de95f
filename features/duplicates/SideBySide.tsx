import type { ReactNode } from 'react';
import { Row, Stack } from '@/components/ui';
import { useLayout } from '@/theme';

/** Two equal columns, which stack under large text. */
export function SideBySide({ left, right }: { left: ReactNode; right: ReactNode }) {
  const { hasLargeText } = useLayout();
  if (hasLargeText) {
    return (
      <Stack gap="sm">
        {left}
        {right}
      </Stack>
    );
  }
  return (
    <Row align="stretch">
      <Stack fill>{left}</Stack>
      <Stack fill>{right}</Stack>
    </Row>
  );
}
