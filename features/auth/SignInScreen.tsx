import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { EMAIL_INPUT_PROPS, FormPasswordField, FormTextField } from '@/components/form';
import { PlainFrame } from '@/components/layout';
import { Button, Notice, Row, Stack } from '@/components/ui';
import { credentialsSchema, signInResponseSchema } from '@/domain/users/signIn';
import { LanguageChips } from '@/features/settings';
import { describeError, useSchemaForm, useServerUrl } from '@/hooks';
import { createPublicApi } from '@/services/api/publicApi';
import { describeDevice } from '@/services/credentials';
import { useDeviceState } from '@/store';
import { BrandHeading } from './BrandHeading';
import { useCompleteSignIn } from './useCompleteSignIn';

export function SignInScreen() {
  const { t, i18n } = useTranslation();
  const serverUrl = useServerUrl();
  const completeSignIn = useCompleteSignIn();
  const expiredEmail = useDeviceState((state) => state.session.expiredEmail);
  const form = useSchemaForm(credentialsSchema, { email: expiredEmail ?? '', password: '' });

  const signIn = useMutation({
    async mutationFn(credentials: z.output<typeof credentialsSchema>) {
      const callApi = createPublicApi(serverUrl, i18n.language);
      const body = { ...credentials, device: await describeDevice(serverUrl) };
      await completeSignIn(await callApi({ method: 'POST', path: '/auth/login', body }, signInResponseSchema));
    },
  });
  const submitForm = () => void form.handleSubmit((credentials) => signIn.mutate(credentials))();

  return (
    <PlainFrame>
      <Row justify="flex-end">
        <LanguageChips isCompact />
      </Row>
      <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <BrandHeading subtitle={t('signIn.subtitle')} />
        {expiredEmail !== null && <Notice tone="warning" message={t('signIn.sessionExpired')} />}
        <FormTextField
          form={form}
          name="email"
          next="password"
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          autoComplete="username"
          {...EMAIL_INPUT_PROPS}
        />
        <FormPasswordField
          form={form}
          name="password"
          label={t('signIn.password')}
          placeholder={t('signIn.passwordPlaceholder')}
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        {signIn.error && <Notice tone="error" message={describeError(signIn.error).message} />}
        <Button label={t('signIn.submit')} isBusy={signIn.isPending} onPress={submitForm} />
      </Stack>
    </PlainFrame>
  );
}
