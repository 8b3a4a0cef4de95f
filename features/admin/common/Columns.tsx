import { Children, type ReactNode } from 'react';
import { Row, Stack } from '@/components/ui';
import { useLayout } from '@/theme';

/** Gives its children equal columns on a wide screen and stacks them otherwise. */
export function Columns({ children }: { children: ReactNode }) {
  const { isWide } = useLayout();
  if (!isWide) return <Stack>{children}</Stack>;
  return (
    <Row gap="lg" align="flex-start">
      {Children.map(children, (child) => (
        <Stack fill>{child}</Stack>
      ))}
    </Row>
  );
}
