import { useTranslation } from 'react-i18next';
import { IconBox, ListRow, Section, type IconName } from '@/components/ui';
import { DraftNotices } from '@/features/shell';
import { useStackNavigation } from '@/hooks';
import type { RouteName } from '@/types/navigation';
import { Columns } from '../common/Columns';
import { SetupCard } from './SetupCard';

const ICONS_BY_ENTRY = {
  events: 'calendar-event-line',
  catalogFiles: 'file-pdf-2-line',
  importPeople: 'contacts-book-upload-line',
  accounts: 'user-settings-line',
  serverCode: 'qr-code-line',
  products: 'box-3-line',
  brands: 'price-tag-3-line',
  templates: 'stack-line',
  importProducts: 'file-upload-line',
  letterhead: 'building-line',
  privacyNotice: 'shield-check-line',
  personalData: 'shield-user-line',
  auditLog: 'history-line',
} satisfies Record<string, IconName>;

const FORM_ROUTE_NAMES: RouteName[] = [
  'AdminEventForm',
  'AdminStandForm',
  'AdminCatalogFileForm',
  'AdminBrandForm',
  'AdminProductForm',
  'AdminTemplateForm',
  'AdminLetterhead',
  'AdminPrivacyNotice',
];

interface MenuRowProps {
  entry: keyof typeof ICONS_BY_ENTRY;
  onPress: () => void;
}

function MenuRow({ entry, onPress }: MenuRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`admin.${entry}.title`)}
      details={[t(`admin.${entry}.description`)]}
      leading={<IconBox icon={ICONS_BY_ENTRY[entry]} />}
      onPress={onPress}
    />
  );
}

export function AdminMenu() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <DraftNotices isCompanyData routeNames={FORM_ROUTE_NAMES} />
      <SetupCard />
      <Columns>
        <Section title={t('admin.sections.events')}>
          <MenuRow entry="events" onPress={() => navigation.navigate('AdminEvents')} />
          <MenuRow entry="catalogFiles" onPress={() => navigation.navigate('AdminCatalogFiles')} />
          <MenuRow entry="importPeople" onPress={() => navigation.navigate('Import', { kind: 'people' })} />
        </Section>
        <Section title={t('admin.sections.team')}>
          <MenuRow entry="accounts" onPress={() => navigation.navigate('Accounts')} />
          <MenuRow entry="serverCode" onPress={() => navigation.navigate('ServerCode')} />
        </Section>
      </Columns>
      <Columns>
        <Section title={t('admin.sections.range')}>
          <MenuRow entry="brands" onPress={() => navigation.navigate('AdminBrands')} />
          <MenuRow entry="products" onPress={() => navigation.navigate('AdminProducts')} />
          <MenuRow entry="templates" onPress={() => navigation.navigate('AdminTemplates')} />
          <MenuRow entry="importProducts" onPress={() => navigation.navigate('Import', { kind: 'products' })} />
        </Section>
        <Section title={t('admin.sections.company')}>
          <MenuRow entry="letterhead" onPress={() => navigation.navigate('AdminLetterhead')} />
          <MenuRow entry="privacyNotice" onPress={() => navigation.navigate('AdminPrivacyNotice')} />
          <MenuRow entry="personalData" onPress={() => navigation.navigate('PersonalDataSearch')} />
          <MenuRow entry="auditLog" onPress={() => navigation.navigate('AuditLog')} />
        </Section>
      </Columns>
    </>
  );
}
