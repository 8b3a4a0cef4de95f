import { useBackgroundStyles } from '@/theme';
import { Icon } from './Icon';
import { Stack } from './Stack';

export function AppMark({ size }: { size: number }) {
  const shape = { width: size, height: size, borderRadius: 0.28 * size };
  return (
    <Stack align="center" justify="center" style={[shape, useBackgroundStyles().primary]}>
      <Icon name="contacts-book-2-fill" size={Math.round(0.56 * size)} color="onPrimary" />
    </Stack>
  );
}
