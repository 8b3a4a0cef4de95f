import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, CardList, ListRowContent, Stack, Text } from '@/components/ui';
import type { ImportEntry, ImportOutcome, ImportPreview } from '@/domain/imports/schema';
import { spacing } from '@/theme';
import { OUTCOME_TONES } from './outcomes';

function EntryCard({ entry }: { entry: ImportEntry }) {
  const { t } = useTranslation();
  const badge = <Badge tone={OUTCOME_TONES[entry.outcome]} label={t('imports.row', { rowNumber: entry.rowNumber })} />;
  return (
    <Card testID="import-entry" style={styles.card}>
      <ListRowContent title={entry.title || t('imports.unnamedEntry')} trailing={badge} />
      {entry.notes.map((note, index) => (
        <Text key={index} variant="small" color="secondaryText">
          {note}
        </Text>
      ))}
    </Card>
  );
}

interface EntryListProps {
  preview: ImportPreview;
  outcome: ImportOutcome;
  /** Scrolls with the list, above its entries. */
  children: ReactNode;
}

export function EntryList({ preview, outcome, children }: EntryListProps) {
  const { t } = useTranslation();
  const entries = preview.entries
    .filter((entry) => entry.outcome === outcome)
    .map((entry) => ({ ...entry, id: String(entry.rowNumber) }));
  const unlistedCount = preview.counts[outcome] - entries.length;
  const footer = (
    <Text variant="small" color="caption" align="center" style={styles.section}>
      {t('imports.more', { count: unlistedCount })}
    </Text>
  );
  return (
    <CardList
      data={entries}
      renderItem={({ item }) => <EntryCard entry={item} />}
      ListHeaderComponent={<Stack style={styles.section}>{children}</Stack>}
      ListFooterComponent={unlistedCount > 0 ? footer : null}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  section: { paddingVertical: spacing.lg },
});
