import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Section } from '@/components/ui';
import type { Lead } from '@/domain/leads/schema';
import { ContactActions, ContactDetails, getDisplayName, PersonCard } from '@/features/people';
import { MissingRecordScreen, Screen, SyncBadge } from '@/features/shell';
import { useRecord, useRecordSelector, useStackNavigation } from '@/hooks';
import { createId } from '@/services/ids';
import type { ScreenProps } from '@/types/navigation';
import { selectLeadRow } from './leadList';
import { LeadTimeline } from './LeadTimeline';
import { StageCard } from './StageCard';

function NextStepButtons({ lead: { id: leadId, personId } }: { lead: Lead }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Row wrap>
      <Button
        fill
        variant="secondary"
        label={t('followUps.detailTitle')}
        aria-label={t('followUps.create')}
        onPress={() => navigation.navigate('NewFollowUp', { followUpId: createId(), leadId })}
      />
      <Button
        fill
        label={t('leads.newQuote')}
        onPress={() => navigation.navigate('NewQuotation', { captureId: createId(), personId })}
      />
    </Row>
  );
}

function LeadDetails({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { person, needsNextStep, syncState } = useRecordSelector(selectLeadRow, lead);
  const hasContactData = person?.erasedAt === null;
  return (
    <Screen title={t('leads.detailTitle')} footer={hasContactData && <NextStepButtons lead={lead} />}>
      <PersonCard
        person={person}
        details={[person?.jobTitle, person?.company]}
        badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
        onPress={() => navigation.navigate('Person', { personId: lead.personId })}
      />
      {hasContactData && <ContactActions person={person} />}
      <StageCard lead={lead} personName={getDisplayName(person)} />
      {needsNextStep && <Notice tone="warning" message={t('leads.noNextStepMessage')} />}
      <LeadTimeline leadId={lead.id} />
      {hasContactData && (
        <Section title={t('leads.contact')}>
          <ContactDetails person={person} />
        </Section>
      )}
    </Screen>
  );
}

export function LeadScreen({ route }: ScreenProps<'Lead'>) {
  const { t } = useTranslation();
  const lead = useRecord('leads', route.params.leadId);
  return lead ? <LeadDetails lead={lead} /> : <MissingRecordScreen title={t('leads.detailTitle')} />;
}
