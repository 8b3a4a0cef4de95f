import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LoadingState } from '@/components/ui';
import { Refusal } from '@/domain/commands/refusal';
import { describeError, useServerUrl } from '@/hooks';
import { takeCodeVerifier } from '@/services/codeVerifier';
import type { ScreenProps } from '@/types/navigation';
import { SignedOutScreen } from './SignedOutScreen';
import { useSignIn } from './useSignIn';

/** Exchanges the one-time code of a company sign-in for a session. */
export function CompanySignInScreen({ route, navigation }: ScreenProps<'CompanySignIn'>) {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const signIn = useSignIn();
  const { code, error: errorCode } = route.params ?? {};
  const returnToSignIn = () => navigation.popTo('SignIn');

  const { mutate: exchangeCode, error } = useMutation({
    async mutationFn() {
      const codeVerifier = await takeCodeVerifier(serverUrl);
      // An old link, such as the one that launched the app, which is delivered again after a sign-out.
      if (!codeVerifier) return returnToSignIn();
      if (!code) throw new Refusal(400, errorCode === 'sso_expired' ? errorCode : 'sso_failed');
      await signIn('/auth/sso/token', { code, codeVerifier });
    },
  });
  useEffect(() => exchangeCode(), [exchangeCode]);

  return (
    <SignedOutScreen title={t('companySignIn.title')}>
      {error ? (
        <EmptyState
          icon="shield-keyhole-line"
          tone="error"
          title={t('companySignIn.failed')}
          message={describeError(error).message}
        >
          <Button label={t('companySignIn.back')} onPress={returnToSignIn} />
        </EmptyState>
      ) : (
        <LoadingState label={t('companySignIn.pending')} />
      )}
    </SignedOutScreen>
  );
}
