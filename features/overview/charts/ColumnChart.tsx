import { lazy, Suspense, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { createStylesHook, radii } from '@/theme';
import type { Bar } from './useBars';

const ColumnDrawing = lazy(() => import('./ColumnDrawing'));

const CHART_HEIGHT = 148;
/** In a browser, the chart library's own touchables would be unlabelled tab stops. */
const UNFOCUSABLE_PROPS = { inert: true };
const MIN_COLUMN_WIDTH = 24;
const DIGIT_WIDTH = 7;

/** The library's bars have no role or label, so they are only drawn, behind one button for each column. */
export function ColumnChart({ bars }: { bars: Bar[] }) {
  const styles = useStyles();
  const [availableWidth, setAvailableWidth] = useState(0);
  const countWidths = bars.map(({ countText }) => countText.length * DIGIT_WIDTH);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, ...countWidths, Math.floor(availableWidth / bars.length));
  return (
    <ScrollView horizontal onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <View style={styles.columns}>
        {bars.map((bar) => (
          <Pressable
            key={bar.group}
            role="button"
            aria-label={bar.description}
            style={({ pressed }) => [{ width: columnWidth }, pressed && styles.pressedColumn]}
            onPress={bar.openList}
          />
        ))}
        <View aria-hidden {...UNFOCUSABLE_PROPS} style={[StyleSheet.absoluteFill, styles.drawing]}>
          <Suspense>
            {availableWidth > 0 && <ColumnDrawing bars={bars} columnWidth={columnWidth} height={CHART_HEIGHT} />}
          </Suspense>
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  columns: { height: CHART_HEIGHT, flexDirection: 'row', overflow: 'hidden' },
  pressedColumn: { borderRadius: radii.chip, backgroundColor: colors.primary, opacity: 0.2 },
  drawing: { zIndex: -1, pointerEvents: 'none' },
}));
