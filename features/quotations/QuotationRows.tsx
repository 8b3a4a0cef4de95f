import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Row, Stack, Text } from '@/components/ui';
import { getRevisionLabel, type Quotation, type QuotationStatus } from '@/domain/quotations/schema';
import { getDisplayName } from '@/features/people';
import { SyncBadge, useSyncState } from '@/features/shell';
import { useDateFormatter } from '@/i18n/dates';
import { spacing, useLayout, type Tone } from '@/theme';
import { Amount } from './Amount';

const STATUS_TONES: Record<QuotationStatus, Tone> = { draft: 'neutral', saved: 'primary', sent: 'success' };

export function QuotationBadges({ quotation }: { quotation: Quotation }) {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.badges}>
      <Badge tone="neutral" label={t('quotations.revisionLabel', { revision: getRevisionLabel(quotation) })} />
      <Badge tone={STATUS_TONES[quotation.status]} label={t(`quotationStatuses.${quotation.status}`)} />
      <SyncBadge state={useSyncState('quotations', quotation.id)} />
    </Row>
  );
}

interface QuotationRowProps {
  quotation: Quotation;
  /** Replaces the time of the last change in the device's time zone. */
  timeLabel?: string;
  onPress: () => void;
}

export function QuotationRow({ quotation, timeLabel, onPress }: QuotationRowProps) {
  const { formatDayAndTime } = useDateFormatter();
  const { hasLargeText } = useLayout();
  const { number, buyer, total, currency, updatedAt } = quotation;
  return (
    <Card testID="quotation-row" onPress={onPress} style={styles.card}>
      <Stack gap="none">
        <Row wrap={hasLargeText} align="flex-start" justify="space-between" style={styles.heading}>
          <Text variant="heading">{getDisplayName(buyer)}</Text>
          <Amount amount={total} currency={currency} />
        </Row>
        <Text variant="small" color="secondaryText">
          {buyer.company}
        </Text>
        <Text variant="caption" color="caption">{`${number} · ${timeLabel ?? formatDayAndTime(updatedAt)}`}</Text>
      </Stack>
      <QuotationBadges quotation={quotation} />
    </Card>
  );
}

/** Another revision of a quotation whose number and buyer are already on screen. */
export function RevisionRow({ quotation, onPress }: Omit<QuotationRowProps, 'timeLabel'>) {
  return (
    <Card testID="revision-row" onPress={onPress}>
      <Row wrap justify="space-between">
        <QuotationBadges quotation={quotation} />
        <Amount variant="small" color="caption" amount={quotation.total} currency={quotation.currency} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 }, card: { gap: spacing.sm }, heading: { rowGap: 0 } });
