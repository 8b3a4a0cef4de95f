import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';
import { createPerson } from '../support/builders';
import { installAxe, listAxeViolations } from './support/axe';
import { expect, test } from './support/fixtures';
import { listClippedTexts, listScreenLinks, openLink, SIGNED_OUT_LINKS } from './support/screens';

/** Setting this runs every layout and saves a screenshot of each screen there. */
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

const LAYOUTS = [
  { name: 'narrow', width: 320, height: 568, language: 'de', colorScheme: 'dark' },
  { name: 'phone', width: 390, height: 844, language: 'en', colorScheme: 'light' },
  { name: 'keyboard', width: 320, height: 310, language: 'tr', colorScheme: 'light' },
  { name: 'laptop', width: 1280, height: 800, language: 'tr', colorScheme: 'dark' },
  { name: 'large-text', width: 390, height: 844, language: 'de', colorScheme: 'light', fontSize: 32 },
];

test.use({ serverOptions: { sample: 'full' } });

async function checkScreens(device, links, layoutName) {
  const { page } = device;
  for (const [routeName, link] of Object.entries(links)) {
    await openLink(device, link);
    await expect(page.locator('[role="progressbar"]:not([aria-valuenow])').filter({ visible: true })).toHaveCount(0);
    const axeViolations = await listAxeViolations(device);
    // The event chip shortens a long name on purpose; its label has the whole of it.
    const clippedTexts = (await listClippedTexts(device)).filter((text) => !text.startsWith('Dental Expo'));

    expect.soft([...axeViolations, ...clippedTexts], routeName).toEqual([]);
    if (SCREENSHOT_DIRECTORY) await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${layoutName}/${routeName}.png` });
  }
}

for (const { name, width, height, language, colorScheme, fontSize = 16 } of LAYOUTS.slice(
  0,
  SCREENSHOT_DIRECTORY ? undefined : 1,
)) {
  test(`no screen has an axe violation or clipped text in the ${name} layout`, async ({ openDevice, server }) => {
    test.setTimeout(600_000);
    const admin = await server.signIn('admin');
    await createPerson(admin, { firstName: 'Marco', lastName: 'Bellini', company: 'Studio Bellini' });
    const device = await openDevice(undefined, { viewport: { width, height }, colorScheme });
    const session = await device.page.context().newCDPSession(device.page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await installAxe(device);
    await device.page.reload();
    await device.tap(device.getByRole('radio', language.toUpperCase()));

    await checkScreens(device, SIGNED_OUT_LINKS, name);
    await openLink(device, SIGNED_OUT_LINKS.SignIn);
    await device.page.locator('input[autocomplete="username"]:visible').fill(DEV_USERS.admin.email);
    await device.page.locator('input[type="password"]:visible').fill(DEV_PASSWORD);
    await device.page.keyboard.press('Enter');
    await device.chooseStand();
    await checkScreens(device, await listScreenLinks(server.store), name);
  });
}
