import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useDeviceState } from '@/store';
import { MailedCodeScreen } from './MailedCodeScreen';

export function AcceptInvitationScreen() {
  const { t } = useTranslation();
  const typedEmail = useDeviceState((state) => state.session.email);
  return (
    <MailedCodeScreen purpose="invitation" email={typedEmail ?? ''}>
      <Text color="secondaryText">{t('mailedCode.invitation.message')}</Text>
    </MailedCodeScreen>
  );
}
