import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, showToast, Text } from '@/components/ui';
import { resetRequestSchema } from '@/domain/users/passwords';
import { emptyResponseSchema } from '@/domain/users/signIn';
import { RequestBar } from '@/features/shell';
import { showErrorToast, useFormRequest, useSchemaForm } from '@/hooks';
import { useDeviceState } from '@/store';
import { AccountEmailField } from './AccountEmailField';
import { MailedCodeScreen } from './MailedCodeScreen';
import { SignedOutScreen } from './SignedOutScreen';
import { usePublicApi } from './usePublicApi';

function useRequestResetCode() {
  const requestApi = usePublicApi();
  return (body: { email: string }) =>
    requestApi({ method: 'POST', path: '/auth/password-reset', body }, emptyResponseSchema);
}

function EmailStep({ onContinue }: { onContinue: (email: string) => void }) {
  const { t } = useTranslation();
  const typedEmail = useDeviceState((state) => state.session.email);
  const form = useSchemaForm(resetRequestSchema, { email: typedEmail ?? '' });
  const request = useFormRequest(form, useRequestResetCode(), (_response, { email }) => onContinue(email));
  return (
    <SignedOutScreen
      title={t('mailedCode.reset.title')}
      footer={<RequestBar request={request} label={t('mailedCode.reset.send')} />}
    >
      <Text color="secondaryText">{t('mailedCode.reset.message')}</Text>
      <AccountEmailField form={form} name="email" enterKeyHint="send" onSubmitEditing={request.submit} />
      {/* A phone may close the app while the user reads the mail, and a new request would replace that code. */}
      <Button
        variant="link"
        label={t('mailedCode.reset.haveCode')}
        onPress={form.handleSubmit(({ email }) => onContinue(email))}
      />
    </SignedOutScreen>
  );
}

function CodeStep({ email }: { email: string }) {
  const { t } = useTranslation();
  const resend = useMutation({
    mutationFn: useRequestResetCode(),
    onSuccess: () => showToast({ message: t('mailedCode.reset.requestedAgain') }),
    onError: showErrorToast,
  });
  const resendButton = (
    <Button
      variant="link"
      label={t('mailedCode.sendAgain')}
      isBusy={resend.isPending}
      onPress={() => resend.mutate({ email })}
    />
  );
  return (
    <MailedCodeScreen purpose="reset" email={email}>
      <Notice icon="mail-line" message={t('mailedCode.reset.requested')} actions={resendButton} />
    </MailedCodeScreen>
  );
}

export function ResetPasswordScreen() {
  const [email, setEmail] = useState<string>();
  return email === undefined ? <EmailStep onContinue={setEmail} /> : <CodeStep email={email} />;
}
