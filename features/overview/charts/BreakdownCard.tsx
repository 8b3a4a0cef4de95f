import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, offscreenStyles, Section } from '@/components/ui';
import { LEAD_STAGES } from '@/domain/leads/schema';
import type { Counts } from '@/domain/overview/overview';
import { BarRows } from './BarRows';
import { useBars } from './useBars';

const BARS_PER_PAGE = 8;

type BreakdownFigure = 'stage' | 'day' | 'stand' | 'colleague' | 'type' | 'interestArea';

/** Stages and days keep their natural order; other groups are ranked. */
function listGroups(figure: BreakdownFigure, counts: Counts): readonly string[] {
  if (figure === 'stage') return LEAD_STAGES;
  const groups = Object.keys(counts).sort();
  return figure === 'day' ? groups : groups.sort((left, right) => (counts[right] ?? 0) - (counts[left] ?? 0));
}

export function BreakdownCard({ figure, counts, day }: { figure: BreakdownFigure; counts: Counts; day?: string }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(BARS_PER_PAGE);
  const groups = listGroups(figure, counts);
  const bars = useBars(figure, groups.slice(0, limit), counts, day);
  if (Object.keys(counts).length === 0) return null;
  return (
    <Card style={offscreenStyles.item}>
      <Section title={t(`overview.breakdowns.${figure}`)}>
        <BarRows bars={bars} />
        {groups.length > limit && (
          <Button variant="link" label={t('overview.showMore')} onPress={() => setLimit(limit + BARS_PER_PAGE)} />
        )}
      </Section>
    </Card>
  );
}
