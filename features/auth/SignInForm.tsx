import { useTranslation } from 'react-i18next';
import { FormPasswordField } from '@/components/form';
import { Button, Notice, Row, Stack } from '@/components/ui';
import { credentialsSchema } from '@/domain/users/signIn';
import { RequestBar } from '@/features/shell';
import { useFormRequest, useSchemaForm, useStackNavigation } from '@/hooks';
import { rememberEmail, useDeviceDispatch, useDeviceState } from '@/store';
import { AccountEmailField } from './AccountEmailField';
import { BrandHeading } from './BrandHeading';
import { CompanySignInButton } from './CompanySignInButton';
import { useSignInOptions } from './usePublicApi';
import { useSignIn } from './useSignIn';

export function SignInForm() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useDeviceDispatch();
  const signIn = useSignIn();
  const options = useSignInOptions();
  const expiredEmail = useDeviceState((state) => state.session.expiredEmail);
  const form = useSchemaForm(credentialsSchema, { email: expiredEmail ?? '', password: '' });
  const request = useFormRequest(form, (credentials) => signIn('/auth/login', credentials));

  function openWithTypedEmail(routeName: 'ResetPassword' | 'AcceptInvitation') {
    dispatch(rememberEmail(form.getValues('email')));
    navigation.navigate(routeName);
  }

  return (
    <>
      <BrandHeading subtitle={t('signIn.subtitle')} />
      {expiredEmail !== null && <Notice tone="warning" message={t('signIn.sessionExpired')} />}
      <AccountEmailField form={form} name="email" next="password" />
      <Stack gap="none">
        <FormPasswordField
          form={form}
          name="password"
          label={t('signIn.password')}
          placeholder={t('signIn.passwordPlaceholder')}
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={request.submit}
        />
        <Row justify="flex-end">
          <Button
            variant="link"
            label={t('signIn.forgotPassword')}
            onPress={() => openWithTypedEmail('ResetPassword')}
          />
        </Row>
        <Stack>
          <RequestBar request={request} label={t('signIn.submit')} />
          {options?.hasCompanySignIn && <CompanySignInButton />}
          <Button
            variant="link"
            label={t('signIn.haveInvitation')}
            onPress={() => openWithTypedEmail('AcceptInvitation')}
          />
        </Stack>
      </Stack>
    </>
  );
}
