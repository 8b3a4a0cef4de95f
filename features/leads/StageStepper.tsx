import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { LEAD_STAGES, type LeadStage } from '@/domain/leads/schema';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing, useLayout } from '@/theme';

const DOT_SIZE = 28;
/** `lost` is not a step towards `won`, so it has a button of its own. */
const STEPS: LeadStage[] = LEAD_STAGES.filter((stage) => stage !== 'lost');

interface StageStepperProps {
  stage: LeadStage;
  /** Without it the stepper is read-only. */
  onSelect?: (stage: LeadStage) => void;
}

export function StageStepper({ stage, onSelect }: StageStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const currentIndex = STEPS.indexOf(stage);

  function renderStep(step: LeadStage, index: number) {
    const label = t(`leadStages.${step}`);
    const isReached = index <= currentIndex;
    const content = (
      <>
        <View aria-hidden style={[styles.dot, isReached && styles.reachedDot]}>
          {index < currentIndex ? (
            <Icon name="check-line" size={16} color="onPrimary" />
          ) : (
            <Text variant="badge" color={isReached ? 'onPrimary' : 'caption'} maxScale={1}>
              {index + 1}
            </Text>
          )}
        </View>
        <Text variant="tab" color={isReached ? 'primary' : 'caption'}>
          {label}
        </Text>
      </>
    );
    if (onSelect && step !== stage) {
      return (
        <Touchable
          key={step}
          aria-label={t('leads.moveTo', { stage: label })}
          style={styles.step}
          onPress={() => onSelect(step)}
        >
          {content}
        </Touchable>
      );
    }
    return (
      <View
        key={step}
        accessible
        role="group"
        aria-label={step === stage ? t('leads.currentStage', { stage: label }) : label}
        style={styles.step}
      >
        {content}
      </View>
    );
  }

  return (
    <Row wrap gap={hasLargeText ? 'md' : 'none'} style={!hasLargeText && styles.row}>
      {STEPS.map(renderStep)}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Reaches into the card's padding, so that the five German labels fit on a narrow phone.
  row: { marginHorizontal: -spacing.md, rowGap: spacing.sm },
  step: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.fieldBorder,
  },
  reachedDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
