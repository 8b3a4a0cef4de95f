import { useTranslation } from 'react-i18next';
import { Button, LoadingState, Notice } from '@/components/ui';
import { invitationStateSchema } from '@/domain/users/accounts';
import { RequestErrorNotice } from '@/features/shell';
import { useDateFormatter } from '@/i18n/dates';
import { useAccountResource, useInvitationResend } from './useAccountApi';

export function ResendFailureNotice({ resend }: { resend: ReturnType<typeof useInvitationResend> }) {
  const { t } = useTranslation();
  if (resend.isSuccess && resend.data.mailDelivery !== 'sent')
    return <Notice tone="error" message={t('accounts.invite.failedAgain')} />;
  return <RequestErrorNotice error={resend.error} />;
}

/** Says what became of an invitation's mail and offers to send it again. */
export function InvitationNotice({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { data: invitation, error, refetch } = useAccountResource(userId, 'invitation', invitationStateSchema);
  const resend = useInvitationResend(userId);
  if (error) return <RequestErrorNotice error={error} onRetry={refetch} />;
  if (!invitation) return <LoadingState label={t('loading.label')} />;

  const { status, expiresAt } = invitation;
  const buttonLabel = t(status === 'not_sent' ? 'accounts.invite.submit' : 'mailedCode.sendAgain');
  return (
    <>
      <Notice
        tone={status === 'sent' ? 'primary' : 'warning'}
        message={t(`accounts.invitation.${status}`, { date: expiresAt && formatDate(expiresAt) })}
        actions={
          <Button variant="link" label={buttonLabel} isBusy={resend.isPending} onPress={() => resend.mutate()} />
        }
      />
      <ResendFailureNotice resend={resend} />
    </>
  );
}
