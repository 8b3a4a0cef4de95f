import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { HeaderButton } from '@/components/layout';
import { Button, Notice } from '@/components/ui';
import { StepIndicator } from '@/features/capture';
import { SaveBar, Screen } from '@/features/shell';
import { LiveTotal } from './LiveTotals';
import type { QuotationForm } from './quotationForm';
import type { useQuotationForm } from './useQuotationForm';

/** In a narrower window the PDF button is in the header, so that the total and Save stay on one row. */
const MIN_WIDTH_FOR_TWO_BUTTONS = 360;

/** The error of the sections as a whole, which has no field to stand beside. */
function SectionsError({ form }: { form: QuotationForm }) {
  const { errors } = useFormState({ control: form.control, name: 'sections', exact: true });
  const message = errors.sections?.message ?? errors.sections?.root?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}

interface EditorFrameProps extends Pick<ReturnType<typeof useQuotationForm>, 'form' | 'saver' | 'submitForm'> {
  /** Stays above Save, wherever the form is scrolled to. */
  notice?: ReactNode;
  /** Undefined before the first save. */
  number: string | undefined;
  currency: string;
  children: ReactNode;
}

export function EditorFrame({ form, saver, submitForm, notice, number, currency, children }: EditorFrameProps) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_TWO_BUTTONS;
  const pdfButtonProps = { label: t('quotations.pdf'), onPress: () => submitForm('share') };
  const actions = isNarrow ? (
    <HeaderButton icon="file-pdf-2-line" {...pdfButtonProps} />
  ) : (
    number === undefined && <StepIndicator purpose="quotation" step={4} />
  );
  const footer = (
    <>
      {notice}
      <SectionsError form={form} />
      <SaveBar saver={saver} onSave={submitForm}>
        <LiveTotal form={form} currency={currency} />
        {!isNarrow && <Button variant="secondary" disabled={saver.status !== 'idle'} {...pdfButtonProps} />}
      </SaveBar>
    </>
  );
  return (
    <Screen title={number ?? t('quotations.new')} actions={actions} footer={footer}>
      {children}
    </Screen>
  );
}
