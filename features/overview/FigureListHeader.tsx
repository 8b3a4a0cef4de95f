import { useTranslation } from 'react-i18next';
import { Stack, Text } from '@/components/ui';
import { formatMoney } from '@/domain/numbers/formatNumber';
import { FIGURE_COLLECTIONS } from '@/domain/overview/figures';
import { useCurrentStand, useRecordSelector } from '@/hooks';
import { spacing } from '@/theme';
import { selectOverview, type FigureSelection } from './selectors';
import { useGroupLabel } from './useGroupLabel';

/** The amounts that the overview's tile rounds, and how they are counted. */
function ExactTotals({ figure, day }: { figure: 'quoted' | 'won'; day?: string }) {
  const { t, i18n } = useTranslation();
  const { event } = useCurrentStand();
  const { totals } = useRecordSelector(selectOverview, event.id, { timeZone: event.timeZone, day });
  return (
    <>
      {totals[figure].map(({ currency, amount }) => (
        <Text key={currency} variant="title" color="primary">
          {formatMoney(amount, currency, i18n.language)}
        </Text>
      ))}
      <Text variant="caption" color="caption">
        {t(`overview.rules.${figure}`)}
      </Text>
    </>
  );
}

export function FigureListHeader({
  selection: { figure, group, day },
  count,
}: {
  selection: FigureSelection;
  count: number;
}) {
  const { t } = useTranslation();
  const getGroupLabel = useGroupLabel();
  const isAmount = figure === 'quoted' || figure === 'won';
  const filterLabels = [
    (isAmount || figure === 'noNextStep') && t(`overview.figures.${figure}`),
    group && getGroupLabel(figure, group),
    day && getGroupLabel('day', day),
  ];
  return (
    <Stack gap="xs" style={{ paddingVertical: spacing.lg }}>
      <Text role="heading" aria-level={2} variant="heading">
        {filterLabels.filter(Boolean).join(' · ') || t('overview.allDays')}
      </Text>
      <Text variant="small" color="caption">
        {t(`overview.counts.${FIGURE_COLLECTIONS[figure]}`, { count })}
      </Text>
      {isAmount && <ExactTotals figure={figure} day={day} />}
    </Stack>
  );
}
