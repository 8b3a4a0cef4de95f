import { createStylesHook, radii } from '@/theme';
import { Text } from './Text';

const SIZE = 42;

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? ''].map((word) => [...word][0]?.toUpperCase() ?? '').join('');
}

export function Avatar({ name }: { name: string }) {
  return (
    <Text
      aria-hidden
      variant="label"
      color="primary"
      align="center"
      allowFontScaling={false}
      maxScale={1}
      style={useStyles().avatar}
    >
      {getInitials(name)}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: {
    flexShrink: 0,
    width: SIZE,
    height: SIZE,
    lineHeight: SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
}));
