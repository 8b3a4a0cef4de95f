import { useTranslation } from 'react-i18next';
import { Card, Divider, IconBox, ListRow, ListRowContent, Section } from '@/components/ui';
import { isAdministrator } from '@/domain/access/permissions';
import type { Person } from '@/domain/people/schema';
import { useActor, useRecord, useStackNavigation } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';

function AttestationRow({ title, attestation }: { title: string; attestation: Person['privacyNotice'] }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const author = useRecord('users', attestation?.by);
  if (!attestation) {
    const icon = <IconBox icon="subtract-line" tone="neutral" />;
    return <ListRowContent title={title} details={[t('consent.notRecorded')]} leading={icon} />;
  }
  return (
    <ListRowContent
      title={title}
      details={[author && t('consent.recordedBy', { name: author.displayName }), formatDayAndTime(attestation.at)]}
      leading={<IconBox icon="check-line" tone="success" />}
    />
  );
}

export function ConsentCard({ person }: { person: Person }) {
  const { t } = useTranslation();
  return (
    <Card testID="consent-card">
      <AttestationRow title={t('consent.notice')} attestation={person.privacyNotice} />
      <Divider />
      <AttestationRow title={t('consent.marketing')} attestation={person.marketingConsent} />
    </Card>
  );
}

export function PrivacySection({ person }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const actor = useActor();
  return (
    <Section title={t('consent.title')}>
      <ConsentCard person={person} />
      {isAdministrator(actor) && (
        <ListRow
          title={t('personalData.open')}
          leading={<IconBox icon="shield-user-line" />}
          onPress={() => navigation.navigate('PersonalData', { personId: person.id })}
        />
      )}
    </Section>
  );
}
