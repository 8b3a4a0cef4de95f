import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionTiles, showToast, type TileAction } from '@/components/ui';
import type { Person } from '@/domain/people/schema';

/** Call and email tiles, followed by `extraActions`. */
export function ContactActions({
  person: { phone, email },
  extraActions = [],
}: {
  person: Person;
  extraActions?: TileAction[];
}) {
  const { t } = useTranslation();
  const openUrl = (url: string) =>
    Linking.openURL(url).catch(() => showToast({ tone: 'error', message: t('person.noApp') }));
  const actions: TileAction[] = [];
  if (phone) {
    actions.push({
      icon: 'phone-line',
      label: t('person.call'),
      onPress: () => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`),
    });
  }
  if (email) {
    const address = email.split('@').map(encodeURIComponent).join('@');
    actions.push({ icon: 'mail-line', label: t('person.fields.email'), onPress: () => openUrl(`mailto:${address}`) });
  }
  return <ActionTiles actions={[...actions, ...extraActions]} />;
}
