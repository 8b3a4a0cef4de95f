import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { ssoStartResponseSchema } from '@/domain/users/companySignIn';
import { RequestErrorNotice } from '@/features/shell';
import { useServerUrl, useStackNavigation } from '@/hooks';
import { getReturnUrl, openAuthSession } from '@/services/authSession';
import { createCodeChallenge } from '@/services/codeVerifier';
import { usePublicApi } from './usePublicApi';

export function CompanySignInButton() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const serverUrl = useServerUrl();
  const requestApi = usePublicApi();

  const authorization = useMutation({
    async mutationFn() {
      const body = { returnUrl: getReturnUrl(), codeChallenge: await createCodeChallenge(serverUrl) };
      const response = await requestApi({ method: 'POST', path: '/auth/sso/start', body }, ssoStartResponseSchema);
      return openAuthSession(response.authorizationUrl);
    },
    onSuccess(parameters) {
      // On Android the return URL also arrives as a link, which opens the same screen with the same parameters.
      if (parameters) navigation.navigate('CompanySignIn', parameters);
    },
  });

  return (
    <>
      <RequestErrorNotice error={authorization.error} />
      <Button
        variant="secondary"
        icon="shield-keyhole-line"
        label={t('companySignIn.title')}
        isBusy={authorization.isPending}
        onPress={() => authorization.mutate()}
      />
    </>
  );
}
