import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: Spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
