import { createTermMatcher, splitTerms } from './terms';

const hasUnambiguousLegalForm = createTermMatcher(`
  gmbh ggmbh mbh gesmbh ohg gbr kgaa partg partgmbb ltd ltda limited llc l_l_c llp pllc plc inc incorporated corp
  corporation pty pvt pte sti sirketi san_ve_tic san_tic sanayi_ve_ticaret sarl s_a_r_l eurl selarl srl s_r_l s_p_a
  s_r_o sro sp_z_o_o d_o_o kft zrt bvba sprl aps oyj fze fzco fzc dmcc wll w_l_l sdn_bhd jsc ooo eood uab ооо зао`);

/** Short forms are ordinary words or initials elsewhere, so they count only at the end and in their usual case. */
const TRAILING_LEGAL_FORM =
  /[\s,](AG|KG|UG|SE|AB|AS|AŞ|SA|SAS|SL|SLU|BV|NV|Oy|SpA|eG|PC|A\/S|C[oO]|e\. ?[KVG]|A\. ?[ŞS]|S\. ?[ALC](\.[SUEPL])?|[BN]\.V|P\.[CA]|K\.K|S\.[an]\.[sc])\.?$/;

export function hasLegalForm(text: string): boolean {
  return hasUnambiguousLegalForm(text) || TRAILING_LEGAL_FORM.test(text);
}

/** Nouns that denote an organization. */
export const hasOrganizationTerm = createTermMatcher(`
  clinic clinics hospital* university college institute academy school center centre laboratory laboratories lab labs
  group holding* company partners associates studio practice foundation association industries enterprises
  *praxis *klinik *klinikum *zentrum *labor universitat* institut gruppe *haus *werk *werke *verband hochschule mvz
  *klinigi hastane* universite* fakultesi merkezi laboratuvar* muayenehane* deposu grubu grup dernegi
  cabinet clinique laboratoire groupe clinica centro laboratorio universidad* gruppo grupo *praktijk klinika gabinet`);

/** Trades and products. They suggest a company, but occur in job titles and slogans too. */
export const hasIndustryTerm = createTermMatcher(`
  dental* dentistry *dontics medical medikal medizin* implant implants implantate pharma* health healthcare biotech*
  *technik technology technologies teknoloji* systems solutions services supplies supply trading consulting instruments
  equipment products devices international global digital software engineering logistics care surgery saglik sagligi
  urunleri tibbi ticaret sanayi dentaire dentale`);

/** Function words, which mark a slogan or a sentence. */
export const hasSloganTerm = createTermMatcher(`
  the your our you we for with that since and of to is in fur und ihr ihre wir mit seit aus die icin ile ve bir
  pour votre para`);

/** Second-level domains that say nothing about the employer. */
export const PUBLIC_DOMAINS = new Set(
  splitTerms(`
    gmail googlemail hotmail outlook live msn yahoo ymail icloud me aol gmx web tonline freenet posteo mail yandex mynet
    proton protonmail qq naver libero orange wanadoo wp seznam linkedin xing instagram facebook twitter`),
);
