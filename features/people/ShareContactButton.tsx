import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components/layout';
import { writeVCard } from '@/domain/contacts/writeVCard';
import { getFullName, type Person } from '@/domain/people/schema';
import { showErrorToast } from '@/hooks';
import { getCountryName } from '@/i18n/countries';
import { shareFile } from '@/services/files/shareFile';

export function ShareContactButton({ person }: { person: Person }) {
  const { t, i18n } = useTranslation();
  const share = useMutation({
    mutationFn: () =>
      shareFile({
        baseName: getFullName(person),
        extension: 'vcf',
        // The type under which Android's contact apps offer to import a file.
        mediaType: 'text/x-vcard',
        text: writeVCard(person, (countryCode) => getCountryName(countryCode, i18n.language)),
      }),
    onError: showErrorToast,
  });

  function shareContact() {
    if (!share.isPending) share.mutate();
  }

  if (person.erasedAt !== null) return null;
  return <HeaderButton icon="share-line" label={t('exports.shareContact')} onPress={shareContact} />;
}
