import type { TFunction } from 'i18next';
import { formatMoney } from '@/domain/numbers/formatNumber';
import { computeTotals } from '@/domain/quotations/arithmetic';
import type { QuotationDocument } from '@/domain/quotations/schema';
import { describeSection, type SectionTexts } from '../sectionTexts';
import { html, type Markup } from './markup';

/** A longer section may break across pages; a shorter one moves to the next page whole. */
const MAX_UNBROKEN_LINE_COUNT = 8;

function renderLine({ name, isPriced, quantity, unitPrice, amount }: SectionTexts['lines'][number]): Markup {
  return html`<tr class="line">
    <td><bdi>${name}</bdi></td>
    <td class="number">${quantity}</td>
    <td class="number">${unitPrice}</td>
    <td class="number ${!isPriced && 'muted'}">${amount}</td>
  </tr>`;
}

function renderSum({ label, amount }: SectionTexts['sums'][number]): Markup {
  return html`<tr class="sum">
    <td class="number" colspan="3">${label}</td>
    <td class="number">${amount}</td>
  </tr>`;
}

/** The product and the column headings are in `thead`, so both repeat after a page break. */
export function renderSections({ sections, currency, language }: QuotationDocument, t: TFunction): Markup[] {
  return sections.map((section, index) => {
    const { mainQuantity, lines, sums } = describeSection(section, currency, language, t);
    return html`<table class="section ${lines.length > MAX_UNBROKEN_LINE_COUNT && 'long'}">
      <thead>
        <tr class="product">
          <th colspan="3">
            ${`${index + 1}.`} <bdi>${section.productName}</bdi>
            ${section.brandName && html`<span class="muted">· <bdi>${section.brandName}</bdi></span>`}
          </th>
          <th class="number">${mainQuantity}</th>
        </tr>
        <tr class="headings">
          <th class="muted">${t('quotations.item')}</th>
          <th class="muted number">${t('quotations.quantity')}</th>
          <th class="muted number">${t('quotations.unitPrice')}</th>
          <th class="muted number">${t('quotations.amount')}</th>
        </tr>
      </thead>
      <tbody>
        ${lines.map(renderLine)} ${sums.map(renderSum)}
      </tbody>
    </table>`;
  });
}

export function renderTotals({ sections, currency, language, vatStatement }: QuotationDocument, t: TFunction): Markup {
  const totals = computeTotals(sections);
  const renderRow = (name: keyof typeof totals) =>
    html`<tr class="${name}">
      <td>${t(`quotations.${name}`)}</td>
      <td class="number">${formatMoney(totals[name], currency, language)}</td>
    </tr>`;
  return html`<div class="totals">
    <table>
      ${totals.rounding !== 0 && renderRow('rounding')} ${renderRow('total')}
    </table>
    <p class="muted">${vatStatement[language] || t('quotations.defaultVatStatement')}</p>
  </div>`;
}
