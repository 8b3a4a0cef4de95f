import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditRecord } from '@/domain/access/permissions';
import { useVisitor } from '@/features/capture';
import { ForbiddenScreen, MissingRecordScreen } from '@/features/shell';
import { useActor, useRecord } from '@/hooks';
import type { RootParams, ScreenProps } from '@/types/navigation';
import { QuotationEditor } from './editor/QuotationEditor';

export function NewQuotationScreen({ route: { params }, navigation }: ScreenProps<'NewQuotation'>) {
  const { t } = useTranslation();
  const visitor = useVisitor('quotation', params);
  if (!visitor?.knownPerson) return <MissingRecordScreen title={t('quotations.new')} />;

  // The screens of step 1 pass on only the capture, so a product from the catalog is read from the screen below them.
  const catalogParams = navigation
    .getState()
    .routes.filter(({ name }) => name === 'AddToQuotation')
    .map((route) => route.params as RootParams['AddToQuotation'])
    .find(({ captureId }) => captureId === params.captureId);
  return (
    <QuotationEditor
      quotationId={params.captureId}
      buyer={visitor.knownPerson}
      productId={catalogParams?.productId}
      brandId={catalogParams?.brandId}
      onSaved={(savedParams) => {
        visitor.completeCapture();
        navigation.push('Quotation', savedParams);
      }}
    />
  );
}

export function EditQuotationScreen({ route: { params }, navigation }: ScreenProps<'EditQuotation'>) {
  const { t } = useTranslation();
  const actor = useActor();
  const quotation = useRecord('quotations', params.quotationId);
  const buyer = useRecord('people', quotation?.personId);
  // A draft stores the route's parameters, so a resumed one would add the product a second time.
  useEffect(() => navigation.setParams({ productId: undefined, brandId: undefined }), [navigation]);
  if (!quotation || !buyer) return <MissingRecordScreen title={t('quotations.quotation')} />;
  if (!canEditRecord(actor, quotation.createdBy)) return <ForbiddenScreen title={quotation.number} />;
  return (
    <QuotationEditor {...params} buyer={buyer} onSaved={(savedParams) => navigation.popTo('Quotation', savedParams)} />
  );
}

export function ReviseQuotationScreen({ route: { params }, navigation }: ScreenProps<'ReviseQuotation'>) {
  const { t } = useTranslation();
  const parent = useRecord('quotations', params.parentId);
  const buyer = useRecord('people', parent?.personId);
  if (!parent || !buyer) return <MissingRecordScreen title={t('quotations.quotation')} />;
  return (
    <QuotationEditor
      quotationId={params.quotationId}
      parent={parent}
      buyer={buyer}
      onSaved={(savedParams) => navigation.popTo('Quotation', savedParams)}
    />
  );
}
