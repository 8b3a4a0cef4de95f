import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRowContent, Notice, Text } from '@/components/ui';
import { formatMoney, formatNumber } from '@/domain/numbers/formatNumber';
import { listQuotedComponents } from '@/domain/products/quotedComponents';
import { getRuleKey } from '@/domain/products/ruleKey';
import type { Product, Template } from '@/domain/products/schema';
import { matchFields } from '@/domain/records/query';
import { useCurrentStand, useRecords } from '@/hooks';

interface ComponentRowProps {
  component: Template['components'][number];
  group: Product['group'];
  currency: string;
}

function ComponentRow({ component: { name, ruleType, factor, listPrices }, group, currency }: ComponentRowProps) {
  const { t, i18n } = useTranslation();
  const amount = formatNumber(ruleType === 'share' ? factor * 100 : factor, i18n.language);
  const ruleKey = getRuleKey(ruleType, group);
  const ruleLabel = group !== 'single' && t(`catalog.product.rules.${ruleKey}`, { amount });
  const listPrice = listPrices[currency];
  const price = listPrice !== undefined && (
    <Text variant="label" style={{ flexShrink: 0 }}>
      {formatMoney(listPrice, currency, i18n.language)}
    </Text>
  );
  return <ListRowContent title={name} details={[ruleLabel]} trailing={price} />;
}

/** The template of `product` for one brand, with list prices in the event's currency. */
export function ProductContents({ product, brandId }: { product: Product; brandId: string }) {
  const { t } = useTranslation();
  const { currency } = useCurrentStand().event;
  const [template] = useRecords('templates', { where: matchFields({ productId: product.id, brandId }) });
  if (!template) return <Notice tone="neutral" message={t('catalog.product.noContents')} />;

  const components = listQuotedComponents(product, template.components);
  const hasPrices = components.some(({ listPrices }) => currency in listPrices);
  return (
    <>
      <Card testID="product-contents">
        {components.map((component, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ComponentRow component={component} group={product.group} currency={currency} />
          </Fragment>
        ))}
      </Card>
      <Text variant="caption" color="caption">
        {hasPrices ? t('catalog.product.priceNote') : t('catalog.product.noPrices', { currency })}
      </Text>
    </>
  );
}
