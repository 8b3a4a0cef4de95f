import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Chip, IconButton, Notice, Row, Stack, Text } from '@/components/ui';
import { getMediaUrl } from '@/domain/media/mediaUrl';
import type { NewPerson } from '@/domain/people/schema';
import { CardPhoto, type PersonFormValues } from '@/features/people';
import { useStackNavigation, type SchemaForm } from '@/hooks';
import { findDraftCard } from '@/sync/draftFiles';
import { spacing, useLayout } from '@/theme';
import type { Capture } from '@/types/navigation/capture';
import { AssignTextSheet } from './AssignTextSheet';
import { findDraftPerson } from './captureDraft';
import { useCaptureDraft, useCaptureDraftActions } from './useCaptureDraft';

function TextChips({ texts, onChoose }: { texts: string[]; onChoose: (text: string) => void }) {
  const chips = texts.map((text) => <Chip key={text} label={text} onPress={() => onChoose(text)} />);
  if (useLayout().isWide) return <Row wrap>{chips}</Row>;
  // One scrolling row leaves room for the fields below the photo.
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.chipStrip}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

/** Shows what was scanned above the person form: the card with its recognized lines, or a badge without details. */
export function ScanSummary({ capture, form }: { capture: Capture; form: SchemaForm<PersonFormValues, NewPerson> }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const draft = useCaptureDraft(capture);
  const { removeCard } = useCaptureDraftActions(capture);
  const [chosenText, setChosenText] = useState<string | null>(null);
  const card = findDraftCard(draft);
  const openCardCamera = () => navigation.navigate('ReadCard', capture);

  if (!card) {
    if (!findDraftPerson(draft)?.badgeId) return null;
    const readCardButton = (
      <Button variant="link" icon="id-card-line" label={t('capture.readCard')} onPress={openCardCamera} />
    );
    return <Notice icon="barcode-line" message={t('capture.newBadge')} actions={readCardButton} />;
  }

  const hasText = card.texts.length > 0;
  return (
    <Stack gap="none">
      <CardPhoto url={getMediaUrl(card.mediaId)} />
      <Row gap="none">
        <Text variant="caption" color="caption" style={styles.caption}>
          {t(hasText ? 'capture.assignHint' : 'capture.photoKept')}
        </Text>
        <IconButton icon="camera-line" color="primary" label={t('capture.retakePhoto')} onPress={openCardCamera} />
        <IconButton icon="delete-bin-line" label={t('capture.removePhoto')} onPress={removeCard} />
      </Row>
      {hasText ? (
        <TextChips texts={card.texts} onChoose={setChosenText} />
      ) : (
        <Notice tone="warning" message={t(card.hasRecognitionFailed ? 'capture.readerFailed' : 'capture.noText')} />
      )}
      {chosenText !== null && <AssignTextSheet text={chosenText} form={form} onClose={() => setChosenText(null)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
  chipStrip: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
