import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components/layout';
import { IconBox, ListRow } from '@/components/ui';
import type { FairEvent } from '@/domain/events/schema';
import { ExportSheet } from './ExportSheet';

export function ExportButton({ event }: { event: FairEvent }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton icon="download-2-line" label={t('exports.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <ExportSheet event={event} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Needs no selected stand, so it also serves an archived event. */
export function ExportRow({ event }: { event: FairEvent }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('exports.title')}
        details={[t('exports.hint')]}
        leading={<IconBox icon="download-2-line" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet event={event} onClose={() => setIsOpen(false)} />}
    </>
  );
}
