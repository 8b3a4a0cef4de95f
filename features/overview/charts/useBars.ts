import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/domain/numbers/formatNumber';
import { FIGURE_COLLECTIONS, type Figure } from '@/domain/overview/figures';
import type { Counts } from '@/domain/overview/overview';
import { useStackNavigation } from '@/hooks';
import { useGroupLabel } from '../useGroupLabel';

export interface Bar {
  group: string;
  label: string;
  count: number;
  countText: string;
  /** From 0 to 1, relative to the longest bar. */
  fraction: number;
  /** What a screen reader says. */
  description: string;
  openList: () => void;
}

/** Returns one bar for each of `groups`, in that order. */
export function useBars(figure: Figure, groups: readonly string[], counts: Counts, day: string | undefined): Bar[] {
  const { t, i18n } = useTranslation();
  const navigation = useStackNavigation();
  const getGroupLabel = useGroupLabel();
  const maxCount = Math.max(1, ...Object.values(counts));
  return groups.map((group) => {
    const label = getGroupLabel(figure, group);
    const count = counts[group] ?? 0;
    return {
      group,
      label,
      count,
      countText: formatNumber(count, i18n.language),
      fraction: count / maxCount,
      description: `${label}: ${t(`overview.counts.${FIGURE_COLLECTIONS[figure]}`, { count })}`,
      openList: () => navigation.navigate('OverviewList', { figure, group, ...(day && { day }) }),
    };
  });
}
