import { useTranslation } from 'react-i18next';
import { IconBox, ListRow } from '@/components/ui';
import { useStackNavigation } from '@/hooks';

export function PrepareForFairRow() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={t('catalog.prepare.title')}
      details={[t('catalog.prepare.subtitle')]}
      leading={<IconBox icon="download-cloud-2-line" />}
      onPress={() => navigation.navigate('PrepareForFair')}
    />
  );
}
