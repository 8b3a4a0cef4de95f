import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: Spacing | 'none';
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

type RowProps = StackProps & { wrap?: boolean };

function listLayoutStyles(gap: Spacing | 'none', { align, justify, fill }: StackProps) {
  return [gapStyles[gap], align && alignStyles[align], justify && justifyStyles[justify], fill && styles.fill];
}

export function Stack({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  return <View style={[listLayoutStyles(gap, { align, justify, fill }), style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', justify, fill, wrap, style, ...props }: RowProps) {
  const layoutStyles = listLayoutStyles(gap, { align, justify, fill });
  return <View style={[layoutStyles, styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...spacing, none: 0 }).map(([name, gap]) => [name, { gap }])),
);

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});
