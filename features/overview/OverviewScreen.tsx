import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconBox, ListRow, SingleChoiceChips, Text } from '@/components/ui';
import { LoadedGate, Screen } from '@/features/shell';
import { useCurrentStand, useRecordSelector, useStackNavigation } from '@/hooks';
import { BreakdownCard } from './charts/BreakdownCard';
import { HourCard } from './charts/HourCard';
import { DeviceSummaryRow } from './devices/DeviceSummaryRow';
import { ExportButton } from './ExportControls';
import { FigureTiles } from './FigureTiles';
import { selectOverview } from './selectors';
import { useEventTime } from './useEventTime';

const RANKED_FIGURES = ['colleague', 'interestArea', 'type', 'stand'] as const;

function Figures() {
  const { t } = useTranslation();
  const { formatDay } = useEventTime();
  const { event } = useCurrentStand();
  const [day, setDay] = useState<string>();
  const overview = useRecordSelector(selectOverview, event.id, { timeZone: event.timeZone, day });
  const { counts } = overview;
  // The last cards start below the viewport, so they are mounted after the screen is drawn.
  const isDrawn = useDeferredValue(true, false);
  // Latest first, so that today is in view without scrolling.
  const days = Object.keys(counts.day).sort().reverse();
  const periodOptions = [
    { value: undefined, label: t('overview.allDays') },
    ...days.map((value) => ({ value, label: formatDay(value) })),
  ];
  return (
    <>
      {days.length > 0 && (
        <SingleChoiceChips
          isScrollable
          label={t('overview.period')}
          options={periodOptions}
          value={day}
          onChange={setDay}
        />
      )}
      <FigureTiles overview={overview} day={day} />
      {days.length === 0 && (
        <EmptyState
          icon="bar-chart-2-line"
          title={t('conversations.emptyTitle')}
          message={t('overview.emptyMessage')}
        />
      )}
      <HourCard counts={counts.hour} day={day} />
      <BreakdownCard figure="stage" counts={counts.stage} day={day} />
      {isDrawn && !day && <BreakdownCard figure="day" counts={counts.day} />}
      {isDrawn &&
        RANKED_FIGURES.map((figure) => (
          <BreakdownCard key={figure} figure={figure} counts={counts[figure]} day={day} />
        ))}
    </>
  );
}

export function OverviewScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { event } = useCurrentStand();
  return (
    <Screen title={t('overview.title')} actions={<ExportButton event={event} />}>
      <LoadedGate>
        <Figures key={event.id} />
      </LoadedGate>
      <DeviceSummaryRow />
      <ListRow
        title={t('overview.duplicates')}
        details={[t('overview.duplicatesHint')]}
        leading={<IconBox icon="git-merge-line" />}
        onPress={() => navigation.navigate('Duplicates')}
      />
      <Text variant="caption" color="caption" align="center">
        {t('overview.timeZoneNote', { timeZone: event.timeZone.split('/').at(-1)?.replaceAll('_', ' ') })}
      </Text>
    </Screen>
  );
}
