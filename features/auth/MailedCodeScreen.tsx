import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, FormTextField } from '@/components/form';
import { CODE_REDEMPTION_PATHS, codeFieldsSchema, type CodePurpose } from '@/domain/users/passwords';
import { NewPasswordField } from '@/features/settings';
import { RequestBar } from '@/features/shell';
import { useFormRequest, useSchemaForm } from '@/hooks';
import { AccountEmailField } from './AccountEmailField';
import { SignedOutScreen } from './SignedOutScreen';
import { useSignIn } from './useSignIn';

interface MailedCodeScreenProps {
  purpose: CodePurpose;
  email: string;
  /** Explains where the code comes from. */
  children: ReactNode;
}

/** Takes a mailed code and a new password, and signs in. */
export function MailedCodeScreen({ purpose, email, children }: MailedCodeScreenProps) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useSchemaForm(codeFieldsSchema, { email, code: '', password: '' });
  const { isDirty } = useFormState({ control: form.control });
  const request = useFormRequest(form, (fields) => signIn(CODE_REDEMPTION_PATHS[purpose], fields));
  return (
    <SignedOutScreen
      title={t(`mailedCode.${purpose}.title`)}
      footer={<RequestBar request={request} label={t(`mailedCode.${purpose}.submit`)} />}
    >
      {children}
      <AccountEmailField form={form} name="email" next="code" readOnly={purpose === 'reset'} />
      <FormTextField
        form={form}
        name="code"
        next="password"
        label={t('mailedCode.code')}
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
      />
      <NewPasswordField form={form} name="password" onSubmitEditing={request.submit} />
      <DiscardGuard hasInput={isDirty && !request.isPending} />
    </SignedOutScreen>
  );
}
