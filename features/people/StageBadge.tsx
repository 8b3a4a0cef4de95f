import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import type { LeadStage } from '@/domain/leads/schema';
import type { Tone } from '@/theme';

const STAGE_TONES: Record<LeadStage, Tone> = {
  new: 'primary',
  qualified: 'primary',
  contacted: 'primary',
  proposal: 'primary',
  won: 'success',
  lost: 'neutral',
};

export function StageBadge({ stage }: { stage: LeadStage }) {
  const { t } = useTranslation();
  return <Badge tone={STAGE_TONES[stage]} label={t(`leadStages.${stage}`)} />;
}
