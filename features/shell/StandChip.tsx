import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderChip } from '@/components/layout';
import { getStandLabel } from '@/domain/events/schema';
import { CurrentStandContext, useStackNavigation } from '@/hooks';

export function StandChip() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const current = use(CurrentStandContext);
  if (!current) return null;
  const label = `${current.event.name} · ${getStandLabel(current.stand)}`;
  return (
    <HeaderChip
      icon="map-pin-line"
      label={label}
      aria-label={t('stand.change', { label })}
      onPress={() => navigation.navigate('ChooseStand')}
    />
  );
}
