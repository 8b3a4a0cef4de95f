import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconBox, ListRow, Row, Text } from '@/components/ui';
import { formatNumber } from '@/domain/numbers/formatNumber';
import { TOTAL_GROUP, type Figure } from '@/domain/overview/figures';
import type { CurrencyTotal, Overview } from '@/domain/overview/overview';
import { useCurrentStand, useStackNavigation } from '@/hooks';

interface TileProps {
  label: string;
  /** The first is the headline; the others are amounts in further currencies. */
  values: string[];
  onPress: () => void;
}

function Tile({ label, values: [mainValue, ...otherValues], onPress }: TileProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.tile} onPress={onPress}>
      <Text variant="figure" color="primary" maxScale={1.4}>
        {mainValue}
      </Text>
      {otherValues.map((amount) => (
        <Text key={amount} variant="label" color="primary">
          {t('overview.andAmount', { amount })}
        </Text>
      ))}
      <Text variant="caption" color="caption">
        {label}
      </Text>
    </Card>
  );
}

export function FigureTiles({ overview: { counts, totals }, day }: { overview: Overview; day?: string }) {
  const { t, i18n } = useTranslation();
  const navigation = useStackNavigation();
  const { event } = useCurrentStand();
  const openList = (figure: Figure) => navigation.navigate('OverviewList', { figure, ...(day && { day }) });
  const getCount = (figure: Figure) => counts[figure][TOTAL_GROUP] ?? 0;

  function formatTotals(currencyTotals: CurrencyTotal[]): string[] {
    const shownTotals = currencyTotals.length > 0 ? currencyTotals : [{ currency: event.currency, amount: 0 }];
    return shownTotals.map(({ amount, currency }) =>
      formatNumber(amount, i18n.language, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
    );
  }

  return (
    <>
      <Row wrap gap="md" align="stretch">
        {(['conversations', 'leads'] as const).map((figure) => (
          <Tile
            key={figure}
            label={t(`overview.figures.${figure}`)}
            values={[formatNumber(getCount(figure), i18n.language)]}
            onPress={() => openList(figure)}
          />
        ))}
      </Row>
      <Row wrap gap="md" align="stretch">
        {(['quoted', 'won'] as const).map((figure) => (
          <Tile
            key={figure}
            label={t(`overview.figures.${figure}`)}
            values={formatTotals(totals[figure])}
            onPress={() => openList(figure)}
          />
        ))}
      </Row>
      {getCount('noNextStep') > 0 && (
        <ListRow
          title={t('overview.noNextStep', { count: getCount('noNextStep') })}
          details={[t('overview.noNextStepHint')]}
          leading={<IconBox icon="alert-line" tone="warning" />}
          onPress={() => openList('noNextStep')}
        />
      )}
      {getCount('noNextStep') === 0 && getCount('leads') > 0 && (
        <ListRow title={t('overview.allHaveNextStep')} leading={<IconBox icon="check-line" tone="success" />} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Two tiles share a row equally until a long amount needs more, and then they wrap instead of breaking the amount.
  tile: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: 0, justifyContent: 'space-between' },
});
