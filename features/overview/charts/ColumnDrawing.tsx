import { BarChart } from 'react-native-gifted-charts';
import { Text } from '@/components/ui';
import { useTheme } from '@/theme';
import type { Bar } from './useBars';

const BAR_GAP = 6;
const BAR_RADIUS = 6;
const LABEL_HEIGHT = 22;

interface ColumnDrawingProps {
  bars: Bar[];
  columnWidth: number;
  /** Includes the counts above the bars and the labels below them. */
  height: number;
}

export default function ColumnDrawing({ bars, columnWidth, height }: ColumnDrawingProps) {
  const { colors } = useTheme();
  const data = bars.map(({ group, count, countText }) => ({
    value: count,
    labelComponent: () => (
      <Text variant="caption" color="caption" align="center" maxScale={1}>
        {group}
      </Text>
    ),
    topLabelComponent: () => (
      <Text variant="tab" color="secondaryText" align="center" maxScale={1} style={{ width: columnWidth }}>
        {count > 0 ? countText : ''}
      </Text>
    ),
  }));
  return (
    <BarChart
      data={data}
      maxValue={Math.max(...bars.map(({ count }) => count))}
      width={columnWidth * bars.length}
      height={height - 2 * LABEL_HEIGHT}
      yAxisExtraHeight={LABEL_HEIGHT}
      barWidth={columnWidth - BAR_GAP}
      spacing={BAR_GAP}
      initialSpacing={BAR_GAP / 2}
      endSpacing={0}
      frontColor={colors.primary}
      barBorderTopLeftRadius={BAR_RADIUS}
      barBorderTopRightRadius={BAR_RADIUS}
      xAxisColor={colors.divider}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      hideYAxisText
      hideRules
      disablePress
      disableScroll
    />
  );
}
