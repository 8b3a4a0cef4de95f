import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { spacing } from '@/theme';
import type { CapturePurpose } from '@/types/navigation/capture';

const STEP_COUNTS: Record<CapturePurpose, number> = { conversation: 2, lead: 2, quotation: 4 };

export function StepIndicator({ purpose, step }: { purpose: CapturePurpose; step: number }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="onHeader" maxScale={1.2} style={{ paddingHorizontal: spacing.xs, flexShrink: 0 }}>
      {t('capture.step', { step, total: STEP_COUNTS[purpose] })}
    </Text>
  );
}
