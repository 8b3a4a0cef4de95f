import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, TextField } from '@/components/ui';

interface GoToPageSheetProps {
  pageCount: number;
  onSelect: (pageNumber: number) => void;
  onClose: () => void;
}

export function GoToPageSheet({ pageCount, onSelect, onClose }: GoToPageSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pageNumber = Number(text);
  const isValid = Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;
  const rangeHint = t('catalog.viewer.pageRange', { pageCount });

  function submitPage() {
    setIsSubmitted(true);
    if (!isValid) return;
    onSelect(pageNumber);
    onClose();
  }

  return (
    <BottomSheet
      title={t('catalog.viewer.goToPage')}
      onClose={onClose}
      footer={<Button fill label={t('catalog.viewer.showPage')} onPress={submitPage} />}
    >
      <TextField
        autoFocus
        label={t('catalog.viewer.page')}
        hint={rangeHint}
        error={isSubmitted && !isValid ? rangeHint : undefined}
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPage}
      />
    </BottomSheet>
  );
}
