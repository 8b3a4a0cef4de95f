import { useTranslation } from 'react-i18next';
import type { ConversationType, InterestArea } from '@/domain/conversations/schema';
import { getStandLabel } from '@/domain/events/schema';
import type { LeadStage } from '@/domain/leads/schema';
import type { Figure } from '@/domain/overview/figures';
import { useRecords } from '@/hooks';
import { useEventTime } from './useEventTime';

const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** Returns a function that names one group of a figure. */
export function useGroupLabel(): (figure: Figure, group: string) => string {
  const { t } = useTranslation();
  const { formatDay } = useEventTime();
  const users = useRecords('users', {});
  const stands = useRecords('stands', {});
  return (figure, group) => {
    switch (figure) {
      case 'day':
        return formatDay(group);
      case 'hour':
        return `${formatHour(Number(group))}–${formatHour(Number(group) + 1)}`;
      case 'stand': {
        const stand = stands.find(({ id }) => id === group);
        return stand ? getStandLabel(stand) : t('missing.title');
      }
      case 'colleague':
        return users.find(({ id }) => id === group)?.displayName ?? t('missing.title');
      case 'type':
        return t(`conversationTypes.${group as ConversationType}`);
      case 'interestArea':
        return t(`interestAreas.${group as InterestArea}`);
      case 'stage':
        return t(`leadStages.${group as LeadStage}`);
      default:
        return group;
    }
  };
}
