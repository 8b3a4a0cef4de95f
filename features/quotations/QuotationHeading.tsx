import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, Icon, ListRowContent, Notice, Text } from '@/components/ui';
import { getRevisionLabel, type Quotation } from '@/domain/quotations/schema';
import { getDisplayName } from '@/features/people';
import { useStackNavigation } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { spacing } from '@/theme';
import { QuotationBadges } from './QuotationRows';

export function QuotationHeading({ quotation }: { quotation: Quotation }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate } = useDateFormatter();
  const { buyer, seller, personId, validUntil, language } = quotation;
  const name = getDisplayName(buyer);
  const facts = [
    t('quotations.validity', { date: formatDate(validUntil) }),
    seller.contactName,
    language.toUpperCase(),
  ];
  return (
    <Card onPress={() => navigation.push('Person', { personId })} style={{ gap: spacing.sm }}>
      <ListRowContent
        title={name}
        details={[buyer.company]}
        leading={<Avatar name={name} />}
        trailingIcon={<Icon name="arrow-right-s-line" />}
      />
      <QuotationBadges quotation={quotation} />
      <Text variant="caption" color="caption">
        {facts.join(' · ')}
      </Text>
    </Card>
  );
}

interface RevisionNoticeProps {
  quotation: Quotation;
  /** Latest first. */
  revisions: Quotation[];
  onOpen: (revision: Quotation) => void;
}

/** Points to a later revision, or to one that was made in parallel on another device. */
export function RevisionNotice({ quotation, revisions, onOpen }: RevisionNoticeProps) {
  const { t } = useTranslation();
  const other = revisions.find(({ id, revision }) => id !== quotation.id && revision >= quotation.revision);
  if (!other) return null;
  const label = t('quotations.openRevision', { revision: getRevisionLabel(other) });
  return (
    <Notice
      tone="warning"
      message={t(other.revision > quotation.revision ? 'quotations.laterRevision' : 'quotations.parallelRevision')}
      actions={<Button variant="link" label={label} onPress={() => onOpen(other)} />}
    />
  );
}
