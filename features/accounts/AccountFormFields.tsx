import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, FormControl, FormTextField } from '@/components/form';
import { Field, SingleChoiceChips, Stack, Toggle } from '@/components/ui';
import type { AccountFields } from '@/domain/users/accounts';
import { ROLES } from '@/domain/users/schema';
import { LANGUAGE_OPTIONS } from '@/features/settings';
import { useIsLastAdministrator } from './useIsLastAdministrator';

/** The fields that inviting and editing share. Needs a `FormProvider` above it. */
export function AccountFormFields({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const form = useFormContext<AccountFields>();
  const isRoleLocked = useIsLastAdministrator(userId);
  return (
    <>
      <FormTextField
        form={form}
        name="displayName"
        next="email"
        label={t('accounts.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField form={form} name="email" label={t('signIn.email')} autoComplete="off" {...EMAIL_INPUT_PROPS} />
      <Field label={t('accounts.role')} hint={isRoleLocked ? t('errors.last_administrator') : undefined}>
        <FormControl
          form={form}
          name="role"
          render={({ value, onChange }) => (
            <Stack gap="none" role="radiogroup" aria-label={t('accounts.role')}>
              {ROLES.map((role) => (
                <Toggle
                  key={role}
                  role="radio"
                  label={t(`roles.${role}`)}
                  description={t(`accounts.roleDescriptions.${role}`)}
                  value={role === value}
                  disabled={isRoleLocked && role !== 'admin'}
                  onChange={() => onChange(role)}
                />
              ))}
            </Stack>
          )}
        />
      </Field>
      <Field label={t('settings.language')}>
        <FormControl
          form={form}
          name="language"
          render={({ value, onChange }) => (
            <SingleChoiceChips
              label={t('settings.language')}
              options={LANGUAGE_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Field>
    </>
  );
}
