import { createStylesHook, radii } from '@/theme';
import { Stack } from './Stack';
import { Text } from './Text';

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? ''].map((word) => [...word][0]?.toUpperCase() ?? '').join('');
}

export function Avatar({ name }: { name: string }) {
  return (
    <Stack aria-hidden align="center" justify="center" style={useStyles().avatar}>
      <Text variant="label" color="primary" maxScale={1}>
        {getInitials(name)}
      </Text>
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: { width: 42, height: 42, borderRadius: radii.pill, backgroundColor: colors.tint },
}));
