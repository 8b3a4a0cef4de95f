import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormControl } from '@/components/form';
import { Button, Card, Divider, Row, Section, Stack, Toggle } from '@/components/ui';
import type { NewPerson } from '@/domain/people/schema';
import type { SchemaForm } from '@/hooks';
import type { PersonFormValues } from './personFormValues';
import { PrivacyNoticeSheet } from './PrivacyNoticeSheet';

export function ConsentFields({ form }: { form: SchemaForm<PersonFormValues, NewPerson> }) {
  const { t } = useTranslation();
  const [isNoticeShown, setIsNoticeShown] = useState(false);

  function showNotice() {
    Keyboard.dismiss();
    setIsNoticeShown(true);
  }

  function confirmNotice() {
    form.setValue('isPrivacyNoticeGiven', true, { shouldDirty: true });
    setIsNoticeShown(false);
  }

  return (
    <Section title={t('consent.title')}>
      <Card>
        <Stack gap="none">
          <FormControl
            form={form}
            name="isPrivacyNoticeGiven"
            render={(props) => <Toggle role="checkbox" label={t('consent.noticeGiven')} {...props} />}
          />
          <Row>
            <Button variant="link" icon="file-text-line" label={t('consent.showNotice')} onPress={showNotice} />
          </Row>
        </Stack>
        <Divider />
        <FormControl
          form={form}
          name="hasMarketingConsent"
          render={(props) => (
            <Toggle
              role="checkbox"
              label={t('consent.marketingAgreed')}
              description={t('consent.marketingHint')}
              {...props}
            />
          )}
        />
      </Card>
      {isNoticeShown && (
        <PrivacyNoticeSheet
          country={form.getValues('country')}
          onConfirm={confirmNotice}
          onClose={() => setIsNoticeShown(false)}
        />
      )}
    </Section>
  );
}
