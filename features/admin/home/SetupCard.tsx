import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Icon, ProgressBar, Row, Stack, Text, Touchable } from '@/components/ui';
import { useRecordSelector, useStackNavigation } from '@/hooks';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { useCreateActions } from '../common/useCreateActions';
import { selectSetupProgress, SETUP_STEPS, type SetupStep } from './setupProgress';

/** A step that needs an event opens the event form while there is none. */
function useStepActions(eventId: string | undefined): Record<SetupStep, () => void> {
  const navigation = useStackNavigation();
  const { openNewEvent, openNewStand, openNewBrand, openNewProduct, openNewCatalogFile } = useCreateActions();
  return {
    event: openNewEvent,
    stand: eventId ? () => openNewStand(eventId) : openNewEvent,
    brand: openNewBrand,
    product: openNewProduct,
    template: () => navigation.navigate('AdminTemplates'),
    catalogFile: eventId ? () => openNewCatalogFile(eventId) : openNewEvent,
    letterhead: () => navigation.navigate('AdminLetterhead'),
    privacyNotice: () => navigation.navigate('AdminPrivacyNotice'),
    account: () => navigation.navigate('Accounts'),
    member: eventId ? () => navigation.navigate('AdminEventMembers', { eventId }) : openNewEvent,
  };
}

function StepRow({ step, isDone, onPress }: { step: SetupStep; isDone: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const label = t(`admin.setup.steps.${step}.action`);
  if (isDone) {
    return (
      <Row accessible role="group" aria-label={t('admin.setup.stepDone', { label })} style={styles.step}>
        <Icon name="checkbox-circle-fill" color="success" />
        <Text variant="small" color="caption">
          {label}
        </Text>
      </Row>
    );
  }
  return (
    <Touchable onPress={onPress}>
      <Row style={styles.step}>
        <Icon name="checkbox-blank-circle-line" color="fieldBorder" />
        <Text variant="label" color="primary">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Says what a new company does next. Renders nothing once the setup is complete. */
export function SetupCard() {
  const { t } = useTranslation();
  const { remainingSteps, isComplete, eventId } = useRecordSelector(selectSetupProgress);
  const actionsByStep = useStepActions(eventId);
  const [isExpanded, setIsExpanded] = useState(false);
  const [nextStep] = remainingSteps;
  if (isComplete || !nextStep) return null;

  const doneCount = SETUP_STEPS.length - remainingSteps.length;
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Text role="heading" aria-level={2} variant="heading">
          {t('admin.setup.title')}
        </Text>
        <Text variant="caption" color="caption">
          {t('admin.setup.progress', { done: doneCount, total: SETUP_STEPS.length })}
        </Text>
      </Row>
      <ProgressBar label={t('admin.setup.title')} fraction={doneCount / SETUP_STEPS.length} />
      <Text variant="small" color="secondaryText">
        {t(`admin.setup.steps.${nextStep}.reason`)}
      </Text>
      <Stack gap="none">
        <Button label={t(`admin.setup.steps.${nextStep}.action`)} onPress={actionsByStep[nextStep]} />
        <Button
          variant="link"
          icon={isExpanded ? 'arrow-up-s-line' : 'arrow-down-s-line'}
          label={t(isExpanded ? 'admin.setup.hideSteps' : 'admin.setup.showSteps')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          SETUP_STEPS.map((step) => (
            <StepRow key={step} step={step} isDone={!remainingSteps.includes(step)} onPress={actionsByStep[step]} />
          ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs }, step: { minHeight: MIN_TOUCH_SIZE } });
