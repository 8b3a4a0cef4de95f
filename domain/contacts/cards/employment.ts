import { findBest, sumWeights } from '../contact';
import { hasIndustryTerm, hasLegalForm, hasOrganizationTerm, hasSloganTerm } from '../vocabulary/companies';
import { hasDepartmentTerm, hasRoleTerm } from '../vocabulary/jobTitles';
import { splitWords, toKey } from '../vocabulary/terms';
import { matchesDomain } from './internetAddresses';
import { getRelativeSize, isContinuation, isDirectlyBelow, joinTexts, type Segment } from './segments';

const MIN_JOB_TITLE_SCORE = 2.5;
const MIN_COMPANY_SCORE = 1.8;
const OPEN_ENDING = /(&|\b(and|of|for|und|für|ve))$/i;
/** Words with which the generic second half of a company's name starts. */
const GENERIC_BEGINNING = /^(san|sanayi|tic|ticaret|ith|ltd|limited|gmbh|co|inc|llc|ve|and|und|agiz|dis)$/;

/** Returns the one or two segments that hold the job title, or none. */
export function findJobTitleSegments(segments: Segment[], nameSegments: Segment[], domainKeys: string[]): Segment[] {
  const getScore = (segment: Segment) => {
    const { text } = segment;
    const isRole = hasRoleTerm(text);
    return sumWeights(
      [5, isRole],
      [2.5, !isRole && hasDepartmentTerm(text)],
      [2.5, nameSegments.some((name) => isDirectlyBelow(segment, name) && segment.fontSize < 1.1 * name.fontSize)],
      [1, nameSegments.some((name) => isDirectlyBelow(name, segment))],
      [-0.1, !isRole && segments.some((other) => isContinuation(other, segment) && hasRoleTerm(other.text))],
      [-2, !isRole && (hasOrganizationTerm(text) || hasIndustryTerm(text) || hasSloganTerm(text))],
      [-2, matchesDomain(text, domainKeys)],
      [-8, hasLegalForm(text)],
    );
  };
  const jobTitle = findBest(segments, getScore, MIN_JOB_TITLE_SCORE);
  if (!jobTitle) return [];
  const nextLine = segments.find((segment) => isContinuation(segment, jobTitle));
  const isWrapped = nextLine && (OPEN_ENDING.test(jobTitle.text) || /^(&|and|of|für|und|ve) /.test(nextLine.text));
  return isWrapped ? [jobTitle, nextLine] : [jobTitle];
}

function scoreCompany(segment: Segment, segments: Segment[], domainKeys: string[]): number {
  const { text } = segment;
  const evidenceScore = sumWeights(
    [6, hasLegalForm(text)],
    [3, hasOrganizationTerm(text)],
    [1.5, hasIndustryTerm(text)],
    [3, matchesDomain(text, domainKeys)],
    [-1.5, hasSloganTerm(text) && !hasOrganizationTerm(text)],
    [-1.5, hasRoleTerm(text) || hasDepartmentTerm(text)],
    [-2, toKey(text).length < 4],
  );
  return evidenceScore + 2 * getRelativeSize(segment, segments);
}

/** Whether `lower` is the second line of a company's name that starts in `upper`. */
function continuesCompany(lower: Segment, upper: Segment, domainKeys: string[]): boolean {
  if (!isDirectlyBelow(lower, upper) || toKey(lower.text).includes(toKey(upper.text))) return false;
  if (OPEN_ENDING.test(upper.text)) return true;
  if (hasLegalForm(upper.text) || !(hasLegalForm(lower.text) || hasOrganizationTerm(lower.text))) return false;
  if (GENERIC_BEGINNING.test(splitWords(lower.text)[0] ?? '')) return true;
  return (
    isContinuation(lower, upper) && matchesDomain(upper.text, domainKeys) && !matchesDomain(lower.text, domainKeys)
  );
}

/** Prefers the registered name to the logo. Font sizes are compared with `allSegments`. */
export function findCompany(candidates: Segment[], allSegments: Segment[], domainKeys: string[]): string | undefined {
  const company = findBest(candidates, (segment) => scoreCompany(segment, allSegments, domainKeys), MIN_COMPANY_SCORE);
  if (!company) return undefined;
  const previousLine = candidates.find((segment) => continuesCompany(company, segment, domainKeys));
  const nextLine = candidates.find((segment) => continuesCompany(segment, company, domainKeys));
  return joinTexts([previousLine, company, nextLine].filter((segment) => segment !== undefined));
}
