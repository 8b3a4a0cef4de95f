import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Notice, Text } from '@/components/ui';
import { getCompany } from '@/domain/company/companyRecord';
import type { RecordReader } from '@/domain/records/collections';
import { runReading } from '@/domain/records/reading';
import { LANGUAGES, type Language } from '@/domain/users/schema';
import { useRecordSelector } from '@/hooks';
import { guessVisitorLanguage, VisitorLanguageChips } from './VisitorLanguageChips';

interface PrivacyNoticeSheetProps {
  country: string | null | undefined;
  onConfirm: () => void;
  onClose: () => void;
}

const selectNotices = (records: RecordReader) => runReading(records, getCompany()).privacyNotice;

/** The visitor reads this sheet, so its title and button are in their language too. */
export function PrivacyNoticeSheet({ country, onConfirm, onClose }: PrivacyNoticeSheetProps) {
  const { t, i18n } = useTranslation();
  const notices = useRecordSelector(selectNotices);
  const [language, setLanguage] = useState(() => {
    const guessedLanguage = guessVisitorLanguage(country, i18n.language);
    const candidates: Language[] = [guessedLanguage, 'en', ...LANGUAGES];
    return candidates.find((candidate) => notices[candidate] !== '') ?? guessedLanguage;
  });
  const hasText = notices[language] !== '';
  return (
    <BottomSheet
      title={t('consent.notice', { lng: language })}
      header={<VisitorLanguageChips label={t('consent.noticeLanguage')} value={language} onChange={setLanguage} />}
      footer={hasText && <Button fill label={t('consent.confirmRead', { lng: language })} onPress={onConfirm} />}
      onClose={onClose}
    >
      {hasText ? (
        <Text accessibilityLanguage={language}>{notices[language]}</Text>
      ) : (
        <Notice tone="warning" message={t('consent.noticeMissing')} />
      )}
    </BottomSheet>
  );
}
