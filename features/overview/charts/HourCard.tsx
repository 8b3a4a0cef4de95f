import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Row, Text } from '@/components/ui';
import type { Counts } from '@/domain/overview/overview';
import { spacing, useLayout } from '@/theme';
import { BarRows } from './BarRows';
import { ColumnChart } from './ColumnChart';
import { useBars } from './useBars';

const MIN_COLUMN_COUNT = 8;
const HOURS_PER_DAY = 24;

/** From the first to the last hour with a conversation, extended to MIN_COLUMN_COUNT hours. */
function listHours(counts: Counts): string[] {
  const activeHours = Object.keys(counts).map(Number);
  const firstHour = Math.min(HOURS_PER_DAY - MIN_COLUMN_COUNT, ...activeHours);
  const lastHour = Math.max(firstHour + MIN_COLUMN_COUNT - 1, ...activeHours);
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => String(firstHour + index));
}

/** A column can be narrower than a thumb and its text does not scale, so the same figures are offered as rows. */
export function HourCard({ counts, day }: { counts: Counts; day?: string }) {
  const { t } = useTranslation();
  const [isList, setIsList] = useState(useLayout().hasLargeText);
  const bars = useBars('hour', listHours(counts), counts, day);
  if (Object.keys(counts).length === 0) return null;
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.titleRow}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {t('overview.breakdowns.hour')}
        </Text>
        <IconButton
          icon={isList ? 'bar-chart-2-line' : 'list-unordered'}
          label={isList ? t('overview.showChart') : t('overview.showList')}
          onPress={() => setIsList(!isList)}
        />
      </Row>
      {isList ? <BarRows bars={bars.filter(({ count }) => count > 0)} /> : <ColumnChart bars={bars} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  titleRow: { marginRight: -spacing.md },
  title: { paddingVertical: spacing.sm },
});
