import { useTranslation } from 'react-i18next';
import { IconBox, ListRow, LONG_MESSAGE_DURATION_MS, showToast } from '@/components/ui';
import { isAdministrator } from '@/domain/access/permissions';
import type { Stand } from '@/domain/events/schema';
import { SetupCard } from '@/features/admin';
import { Screen, TabScreen } from '@/features/shell';
import {
  describeKeptDraft,
  reportDraftError,
  useActor,
  useCurrentStand,
  useStackNavigation,
  useWorkspace,
} from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { StandPicker } from './StandPicker';

export function ChooseStandScreen({ navigation }: ScreenProps<'ChooseStand'>) {
  const { t } = useTranslation();
  const { event } = useCurrentStand();
  const { drafts } = useWorkspace();

  function leaveEvent() {
    const message = describeKeptDraft(drafts, event);
    if (message) showToast({ tone: 'primary', message, durationMs: LONG_MESSAGE_DURATION_MS });
    // The screens below this one show records of the previous event.
    navigation.popToTop();
  }

  function closePicker(stand: Stand) {
    if (stand.eventId !== event.id) return leaveEvent();
    drafts.moveOpenDrafts(event.id, stand.id).catch(reportDraftError);
    navigation.goBack();
  }

  return (
    <Screen title={t('stand.title')} chip={null}>
      <StandPicker onChosen={closePicker} />
    </Screen>
  );
}

/** Takes the place of the tabs until an event and a stand are selected. */
export function FirstStandScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const actor = useActor();
  return (
    <TabScreen title={t('stand.title')}>
      <StandPicker />
      {isAdministrator(actor) && (
        <>
          <SetupCard />
          <ListRow
            title={t('tabs.admin')}
            details={[t('admin.description')]}
            leading={<IconBox icon="shield-user-line" />}
            onPress={() => navigation.navigate('AdminHome')}
          />
        </>
      )}
    </TabScreen>
  );
}
