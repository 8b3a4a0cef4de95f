import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui';
import type { MailDelivery } from '@/domain/users/accounts';
import { ResendFailureNotice } from './InvitationNotice';
import { useInvitationResend } from './useAccountApi';

export type DeliveryProblem = Exclude<MailDelivery, 'sent'>;

interface UndeliveredInvitationSheetProps {
  userId: string;
  problem: DeliveryProblem;
  onClose: () => void;
}

export function UndeliveredInvitationSheet({ userId, problem, onClose }: UndeliveredInvitationSheetProps) {
  const { t } = useTranslation();
  const resend = useInvitationResend(userId);
  return (
    <ConfirmSheet
      title={t('accounts.invite.undeliveredTitle')}
      message={t(`accounts.invitation.${problem}`)}
      confirmLabel={t('mailedCode.sendAgain')}
      cancelLabel={t('accounts.invite.later')}
      isBusy={resend.isPending}
      onConfirm={() => resend.mutate(undefined, { onSuccess: (user) => user.mailDelivery === 'sent' && onClose() })}
      onClose={onClose}
      errorNotice={(resend.isError || resend.isSuccess) && <ResendFailureNotice resend={resend} />}
    />
  );
}
