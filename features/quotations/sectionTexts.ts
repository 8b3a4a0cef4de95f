import type { TFunction } from 'i18next';
import { formatMoney, formatNumber } from '@/domain/numbers/formatNumber';
import {
  computeLineTotal,
  computeSectionTotals,
  isSingleItem,
  listRuleQuantities,
} from '@/domain/quotations/arithmetic';
import type { Section } from '@/domain/quotations/schema';

export function formatPercentage(percentage: number, language: string): string {
  return formatNumber(percentage / 100, language, { style: 'percent' });
}

/** Implants and pieces are counted by the lines too, so a line that departs from its rule would contradict the count. */
function isMainQuantityShown({ group, mainQty, lines }: Section): boolean {
  const ruleQuantities = listRuleQuantities(lines, mainQty);
  const isKit = group === 'kit' && !isSingleItem(lines);
  return isKit || lines.every((line, index) => line.qty === ruleQuantities[index]);
}

/** The texts of a saved section. The screen and the PDF both show these, so they cannot disagree. */
export function describeSection(section: Section, currency: string, language: string, t: TFunction) {
  const formatAmount = (amount: number) => formatMoney(amount, currency, language);
  const { linesTotal, discount, rounding, subtotal } = computeSectionTotals(section);
  const hasDiscount = section.discountPct > 0;
  const discountLabel = `${t('quotations.discount')} ${formatPercentage(section.discountPct, language)}`;
  return {
    mainQuantity: isMainQuantityShown(section)
      ? t(`quotations.counts.${section.group ?? 'single'}`, { count: section.mainQty })
      : '',
    lines: section.lines.map((line) => ({
      name: line.componentName,
      isPriced: line.priced,
      quantity: formatNumber(line.qty, language),
      unitPrice: line.priced ? formatAmount(line.unitPrice) : '',
      amount: line.priced ? formatAmount(computeLineTotal(line)) : t('quotations.included'),
    })),
    /** The subtotal is the last. */
    sums: [
      hasDiscount && { label: t('quotations.beforeDiscount'), amount: formatAmount(linesTotal) },
      hasDiscount && { label: discountLabel, amount: formatAmount(0 - discount) },
      rounding !== 0 && { label: t('quotations.rounding'), amount: formatAmount(rounding) },
      { label: t('quotations.subtotal'), amount: formatAmount(subtotal) },
    ].filter((sum) => sum !== false),
  };
}

export type SectionTexts = ReturnType<typeof describeSection>;
