import { useTranslation } from 'react-i18next';
import { Stack, Text } from '@/components/ui';
import type { EventActivity } from '@/domain/personalData/schema';
import { StageBadge } from '@/features/people';

const COUNT_FIELDS = ['conversationCount', 'followUpCount', 'unsentQuotationCount', 'sentQuotationCount'] as const;

export function ActivitySummary({ activity }: { activity: EventActivity }) {
  const { t } = useTranslation();
  const counts = COUNT_FIELDS.filter((field) => activity[field] > 0).map((field) =>
    t(`personalData.activity.${field}`, { count: activity[field] }),
  );
  return (
    <Stack gap="xs" align="flex-start">
      <Text variant="label">{activity.eventName}</Text>
      <Text variant="caption" color="caption">
        {counts.join('\n') || t('personalData.activity.none')}
      </Text>
      {activity.leadStage && <StageBadge stage={activity.leadStage} />}
    </Stack>
  );
}
