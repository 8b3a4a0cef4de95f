import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import type { FollowUp, FollowUpStatus } from '@/domain/followUps/schema';
import type { Tone } from '@/theme';
import { useFollowUpStatus } from './useOverdue';

export const STATUS_TONES: Record<FollowUpStatus, Tone> = { open: 'primary', overdue: 'error', completed: 'success' };

export function StatusBadge({ followUp }: { followUp: FollowUp }) {
  const { t } = useTranslation();
  const status = useFollowUpStatus(followUp);
  return <Badge tone={STATUS_TONES[status]} label={t(`followUpStatuses.${status}`)} />;
}
