import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/tr';
import type { TFunction } from 'i18next';
import { formatPhone } from '@/domain/people/phone';
import { getFullName } from '@/domain/people/schema';
import { getRevisionLabel, type Quotation } from '@/domain/quotations/schema';
import { getCountryName } from '@/i18n/countries';
import type { PrintedDocument } from '@/services/printing/page';
import { html, renderTextLines, type Markup } from './markup';
import { renderSections, renderTotals } from './renderPrices';
import { renderStyles, type InlinedFont } from './styles';

interface InlinedAssets {
  fonts: InlinedFont[];
  logoDataUri: string | undefined;
}

function renderLetterhead({ seller }: Quotation, logoDataUri: string | undefined): Markup {
  return html`<header class="columns">
    ${logoDataUri ? html`<img src="${logoDataUri}" alt="" />` : html`<bdi class="wordmark">${seller.name}</bdi>`}
    <div class="sender">
      ${logoDataUri && html`<b>${renderTextLines(seller.name)}</b>`} ${renderTextLines(seller.address)}
    </div>
  </header>`;
}

function renderBuyer({ buyer, language }: Quotation, t: TFunction): Markup {
  const country = buyer.country && getCountryName(buyer.country, language);
  const phone = buyer.phone && formatPhone(buyer.phone);
  return html`<div>
    <h2>${t('quotations.buyer')}</h2>
    <b>${renderTextLines(buyer.company)}</b>
    ${renderTextLines(getFullName(buyer), buyer.jobTitle, country)}
    <div class="muted">${renderTextLines(buyer.email, phone)}</div>
  </div>`;
}

function renderFacts(quotation: Quotation, t: TFunction): Markup {
  const { number, issuedOn, validUntil, seller, language } = quotation;
  const formatDate = (isoDate: string) => dayjs(isoDate).locale(language).format(t('quotations.datePattern'));
  const renderFact = (label: string, ...texts: string[]) =>
    html`<tr>
      <th class="muted">${label}</th>
      <td>${renderTextLines(...texts)}</td>
    </tr>`;
  const facts = [
    renderFact(t('quotations.number'), number),
    renderFact(t('quotations.revision'), getRevisionLabel(quotation)),
    renderFact(t('quotations.issuedOn'), formatDate(issuedOn)),
    renderFact(t('quotations.validUntil'), formatDate(validUntil)),
    renderFact(t('quotations.contact'), seller.contactName, seller.contactEmail),
  ];
  return html`<table class="facts">
    ${facts}
  </table>`;
}

function renderParagraph(heading: string, text: string): Markup | undefined {
  if (text === '') return undefined;
  return html`<section class="paragraph">
    <h2>${heading}</h2>
    <p>${text}</p>
  </section>`;
}

function renderLegalDetails({ seller }: Quotation): Markup {
  return html`<footer class="columns muted">
    <div>${renderTextLines(seller.name, seller.legalDetails)}</div>
    <div>${renderTextLines(seller.phone, seller.email, seller.website)}</div>
    <div>${renderTextLines(seller.bankDetails)}</div>
  </footer>`;
}

/** Renders a saved quotation from its own fields alone. `t` translates into the quotation's language. */
export function renderQuotation(quotation: Quotation, assets: InlinedAssets, t: TFunction): PrintedDocument {
  const { number, buyer, language, generalNote, terms } = quotation;
  const revision = getRevisionLabel(quotation);
  const baseName = `${number} R${revision} ${buyer.company}`;
  const pageLabel = `${t('quotations.quotation')} ${number} · ${t('quotations.revisionLabel', { revision })}`;
  const { source } = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${baseName}</title>
        ${renderStyles(assets.fonts, pageLabel)}
      </head>
      <body>
        ${renderLetterhead(quotation, assets.logoDataUri)}
        <h1>${t('quotations.quotation')}</h1>
        <div class="parties columns">${renderBuyer(quotation, t)} ${renderFacts(quotation, t)}</div>
        <main>${renderSections(quotation, t)} ${renderTotals(quotation, t)}</main>
        <div>${renderParagraph(t('quotations.note'), generalNote)}</div>
        <div>${renderParagraph(t('quotations.terms'), terms[language])}</div>
        ${renderLegalDetails(quotation)}
      </body>
    </html>`;
  return { html: source, baseName };
}
