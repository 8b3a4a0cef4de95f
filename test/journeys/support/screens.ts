import { readdirSync, readFileSync } from 'node:fs';
import { recordSchemas } from '@/domain/records/collections';
import { findSampleIds, SIGNED_IN_CASES } from '../../phones/support/screenCases';
import { eventId } from '../../support/builders';

export const SIGNED_OUT_LINKS = { SignIn: '', AcceptInvitation: 'invitation', ResetPassword: 'reset-password' };
const TAB_LINKS = {
  Conversations: 'conversations',
  Leads: 'leads',
  FollowUps: 'follow-ups',
  Quotes: 'quotes',
  Catalog: 'catalog',
  Admin: 'admin',
};

/** Read from the source, because importing a feature would load React Native. */
function readRoutePath(routeName) {
  const sources = readdirSync('features').map((feature) => readFileSync(`features/${feature}/index.ts`, 'utf8'));
  const [definition, path] = new RegExp(`\\b${routeName}: [^']+'([^']*)'`).exec(sources.join('\n'));
  return definition.includes('defineAdminRoute') ? `admin/${path}` : path;
}

/** Returns the link of every signed-in screen by route name, pointing at records of the full sample. */
export async function listScreenLinks(store) {
  const recordsByCollection = {};
  for (const collection of Object.keys(recordSchemas))
    recordsByCollection[collection] = await store.find(collection, {});
  const sampleIds = findSampleIds({ eventId, find: (collection) => recordsByCollection[collection] });

  const links = { ...TAB_LINKS };
  for (const [routeName, { getParams }] of Object.entries(SIGNED_IN_CASES)) {
    const params = getParams?.(sampleIds) ?? {};
    const path = readRoutePath(routeName).replace(/\/:(\w+)\??/g, (_match, name) =>
      name in params ? `/${params[name]}` : '',
    );
    links[routeName] = `${path}?${new URLSearchParams(params)}`;
  }
  return links;
}

/** Follows a link without reloading the app. */
export async function openLink({ page }, link) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, `/app/${link}`);
}

/** Returns the visible texts that are cut off at the side of the screen or shortened with an ellipsis. */
export function listClippedTexts({ page }) {
  return page.evaluate(() => {
    const isInHorizontalList = (element) =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || isInHorizontalList(element.parentElement));
    const isClipped = (element) =>
      element.getBoundingClientRect().right > innerWidth + 1 ||
      element.scrollWidth > element.clientWidth + 1 ||
      (getComputedStyle(element).overflowY !== 'visible' && element.scrollHeight > element.clientHeight + 4);
    return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
      .filter(
        (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"]'),
      )
      .filter((element) => isClipped(element) && !isInHorizontalList(element))
      .map((element) => element.textContent);
  });
}
