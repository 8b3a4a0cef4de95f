import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, Text } from '@/components/ui';
import { getFullName, type Person } from '@/domain/people/schema';
import { guessVisitorLanguage, VisitorLanguageChips } from '@/features/people';
import { RequestErrorNotice } from '@/features/shell';
import { useWorkspace } from '@/hooks';
import { shareDownload } from '@/services/files/shareDownload';

export function ExportSection({ person }: { person: Person }) {
  const { t, i18n } = useTranslation();
  const workspace = useWorkspace();
  const [language, setLanguage] = useState(guessVisitorLanguage(person.country, i18n.language));
  const download = useMutation({
    mutationFn: () =>
      shareDownload(workspace, `/people/${person.id}/export?language=${language}`, {
        baseName: `${t('admin.personalData.title', { lng: language })} ${getFullName(person)}`,
        extension: 'zip',
        mediaType: 'application/zip',
      }),
  });
  return (
    <Section title={t('personalData.export.title')}>
      <Card>
        <Text variant="small" color="secondaryText">
          {t('personalData.export.message')}
        </Text>
        <VisitorLanguageChips label={t('personalData.export.language')} value={language} onChange={setLanguage} />
        <RequestErrorNotice error={download.error} />
        <Button
          variant="secondary"
          icon="download-2-line"
          label={t('personalData.export.action')}
          isBusy={download.isPending}
          onPress={() => download.mutate()}
        />
      </Card>
    </Section>
  );
}
