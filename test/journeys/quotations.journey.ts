import { eventId } from '../support/builders';
import { createQuotation, putQuotation } from '../support/quotations';
import { expect, test } from './support/fixtures';
import { chooseProducts, expectFieldValues, saveQuotation, startQuotation, togglePriced } from './support/quotations';

const IMPLANT = 'Two Stage Implant';
const IMPLANT_COUNT = `Implants: ${IMPLANT}`;
const IMPLANT_DISCOUNT = `Discount %: ${IMPLANT}`;
const IMPLANT_PRICE = 'Unit price: Implant';
const STRAIGHT_QUANTITY = 'Quantity: Straight abutment';
const ANGLED_QUANTITY = 'Quantity: Angled abutment';

test.use({ serverOptions: { sample: 'full' } });

const listQuotations = (client) => client.list('/quotations', { eventId, q: 'Samuel' });

test('acceptance check 6: 8 implants split into 6 and 2, and a manual 0 survives reopening', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startQuotation(device, [IMPLANT]);
  await device.fillFields({ [IMPLANT_COUNT]: '8' });
  await expectFieldValues(device, { [STRAIGHT_QUANTITY]: '6', [ANGLED_QUANTITY]: '2' });

  await device.fillFields({ [ANGLED_QUANTITY]: '0' });
  await saveQuotation(device);
  await device.reloadAt(/\/quotes\/[\w-]{36}$/);
  await device.tap('Edit');
  await expectFieldValues(device, { [STRAIGHT_QUANTITY]: '6', [ANGLED_QUANTITY]: '0' });
});

test('acceptance check 7: 2 kits hold 6 of a component with factor 3', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startQuotation(device, ['Surgical Kit']);
  await device.tap('One more: Surgical Kit');
  await expectFieldValues(device, { 'Kits: Surgical Kit': '2', 'Quantity: Drill': '6' });
});

test('acceptance check 8: 4 at 100 less 10% is a subtotal of 360.00', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startQuotation(device, [IMPLANT]);
  await togglePriced(device, 'Implant');
  await device.fillFields({ 'Quantity: Implant': '4', [IMPLANT_PRICE]: '100', [IMPLANT_DISCOUNT]: '10' });
  await expect(device.getRows('section-subtotal')).toHaveText('€360.00');
});

test('acceptance check 9: five taps on Save over a slow network make one quotation', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  await startQuotation(device, [IMPLANT]);
  await server.setFaults({ delayMs: 1500 });
  await device.getButton('Save').click({ clickCount: 5 });
  await expect(device.getButton('Save')).toBeDisabled();
  await device.getButton('Revise').waitFor();
  await server.setFaults({});
  expect(await listQuotations(await server.signIn('manager'))).toMatchObject([
    { number: expect.stringMatching(/-001$/) },
  ]);
});

test('acceptance check 12: switching EN to DE changes the labels and keeps the values', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startQuotation(device, [IMPLANT]);
  await togglePriced(device, 'Implant');
  await device.fillFields({ [IMPLANT_COUNT]: '2', 'General note': 'Fair price', [IMPLANT_PRICE]: '1,250' });
  await device.tap(device.getByRole('radio', 'DE'));
  await expectFieldValues(device, {
    [`Implantate: ${IMPLANT}`]: '2',
    'Einzelpreis: Implant': '1250,00',
    'Allgemeine Notiz': 'Fair price',
  });
  await expect(device.getRows('quotation-total')).toHaveText('2.500,00 €');
});

test('a selection is added, cancelled or removed without touching other sections', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startQuotation(device, ['Surgical Kit', IMPLANT]);
  await togglePriced(device, 'Implant');
  await device.fillFields({ [IMPLANT_COUNT]: '8', 'Kits: Surgical Kit': '3' });

  await device.tap('Add products');
  await chooseProducts(device, ['Intraoral Scanner', 'Collagen Membrane'], null);
  await expect(device.getText(/^No brand offers all of these products/)).toBeVisible();
  await device.tap('Close');
  await device.tap('Add products');
  await chooseProducts(device, ['Collagen Membrane'], 'Ossimed');
  await device.tap('Remove Surgical Kit');

  await expect(device.getRows('quotation-section')).toHaveText([/^Two Stage Implant/, /^Collagen Membrane/]);
  await expectFieldValues(device, { [IMPLANT_COUNT]: '8', [IMPLANT_PRICE]: '89.90' });
  await expect(device.getRows('section-subtotal')).toHaveText(['€719.20', '€0.00']);
  await device.tap('Undo');
  await expectFieldValues(device, { 'Quantity: Drill': '9', [IMPLANT_COUNT]: '8' });
});

test('going back from the brands keeps the selected products', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startQuotation(device, [IMPLANT], null);
  await device.tap('Back');
  await expect(device.getButton('Continue with 1 product')).toBeVisible();
});

test('bad numbers are refused beside their fields', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startQuotation(device, [IMPLANT]);
  await togglePriced(device, 'Implant');
  await device.fillFields({ [IMPLANT_PRICE]: '12a', [ANGLED_QUANTITY]: '-1', [IMPLANT_DISCOUNT]: '101' });
  await device.tap('Save');
  await expect(device.getField(IMPLANT_PRICE)).toBeFocused();
  await expect(device.getByRole('alert')).toHaveText([
    'Unit price: Enter a number.',
    'Quantity: The number cannot be negative.',
    'Discount: Enter at most 100.',
  ]);
});

test('another currency fills in its list prices and asks for the others', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startQuotation(device, [IMPLANT, 'Zirconium Block']);
  await togglePriced(device, 'Implant');
  await togglePriced(device, 'Zirconium Block');
  await device.fillFields({ 'Unit price: Zirconium Block': '100' });
  await expect(device.getField(/^(Pieces|Quantity): Zirconium Block$/)).toHaveCount(1);
  await device.tap(device.getByRole('radio', 'TRY'));
  await device.tap('Change currency');
  await expectFieldValues(device, { [IMPLANT_PRICE]: '4495.00', 'Unit price: Zirconium Block': '' });
});

test('a saved quotation keeps its text and rules when their sources change', async ({ openDevice, server }) => {
  const author = await openDevice('staff');
  await startQuotation(author, [IMPLANT]);
  await author.fillFields({ [IMPLANT_COUNT]: '8', [ANGLED_QUANTITY]: '5' });
  await saveQuotation(author);

  const admin = await server.signIn('admin');
  const [{ personId, sections }] = await listQuotations(admin);
  const components = [{ name: 'New part', ruleType: 'perKit', factor: 9 }];
  const { productId } = await admin.update(`/templates/${sections[0].templateId}`, { components });
  await admin.update(`/products/${productId}`, { name: 'Renamed', active: false });
  await admin.update(`/people/${personId}`, { company: 'Another Clinic' });

  const device = await openDevice('manager');
  await device.openTab('Quotes');
  await device.tap(/Samuel Mueller.*Lakeside Implants/);
  await device.tap('Edit');
  await device.tap('Reset: Angled abutment');
  await expectFieldValues(device, { [IMPLANT_COUNT]: '8', [ANGLED_QUANTITY]: '2' });
  await saveQuotation(device);
  expect(await listQuotations(admin)).toMatchObject([{ buyer: { company: 'Lakeside Implants' } }]);
});

test('two offline devices of one user issue different numbers', async ({ openDevice }) => {
  const numbers = [];
  for (const device of [await openDevice('staff'), await openDevice('staff')]) {
    await device.goOffline();
    await startQuotation(device, [IMPLANT]);
    await saveQuotation(device);
    numbers.push(await device.getByRole('heading', /^Q\d\d-\w{4}-001$/).textContent());
  }
  expect(numbers[0]).not.toBe(numbers[1]);
});

test('no number of taps at the position of Save marks a quotation as sent', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await device.page.clock.install();
  await device.goOffline();
  await startQuotation(device, [IMPLANT]);
  const { x, y, width, height } = await device.getButton('Save').boundingBox();
  const tapSavePosition = () => device.page.mouse.click(x + width / 2, y + height / 2);

  await device.page.clock.pauseAt(Date.now() + 10_000);
  await tapSavePosition();
  // Lets the save proceed without ending the interval of a double tap, however slow the machine is.
  const isSavedAfterTick = () => device.page.clock.runFor(2).then(() => device.getButton('Revise').isVisible());
  await expect.poll(isSavedAfterTick, { intervals: [50] }).toBe(true);
  await expect(device.getButton('PDF')).toBeDisabled();
  await device.page.clock.resume();
  await expect(device.getButton('PDF')).toBeEnabled();
  await tapSavePosition();
  await device.getButton('Not yet').hover();
  await tapSavePosition();
  await expect(device.getText('Mark as sent?')).toBeHidden();
  await expect(device.getButton('Edit')).toBeVisible();
});

test('unsaved work on a quotation is offered again, with a notice once it is outdated', async ({
  openDevice,
  server,
}) => {
  const quotation = await createQuotation(await server.signIn('staff'));
  const device = await openDevice('staff');
  await device.openTab('Quotes');
  await device.tap(/Elif Aydın/);
  for (const [action, price] of [
    ['Edit', '50'],
    ['Revise', '60'],
  ]) {
    await device.tap(action);
    await device.fillFields({ [IMPLANT_PRICE]: price });
    await device.tap('Back');
  }
  await expect(device.getText(/^Your changes are not saved yet/)).toBeVisible();
  await device.tap('Revise');
  await expectFieldValues(device, { [IMPLANT_PRICE]: '60.00' });
  await device.tap('Back');
  await device.tap('Back');
  await expect(device.getText(/^Not saved yet/)).toHaveText([
    `Not saved yet: Elif Aydın · ${quotation.number} · New revision`,
    `Not saved yet: Elif Aydın · ${quotation.number} · Revision 1`,
  ]);

  await device.tap(device.getButton('Continue').last());
  await expectFieldValues(device, { [IMPLANT_PRICE]: '50.00' });
  await expect(device.getText(/^Changed meanwhile/)).toBeHidden();
  const sections = [{ ...quotation.sections[0], discountPct: 50 }];
  await putQuotation(await server.signIn('manager'), { ...quotation, sections });
  await expect(device.getText(/^Changed meanwhile, now €200\.00/)).toBeVisible();
  await expect(device.getText(/^New revision$/)).toBeVisible();
});

test('a refused quotation is corrected under Needs attention and keeps its number', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  await device.goOffline();
  await startQuotation(device, [IMPLANT]);
  await saveQuotation(device);
  await device.tap('Back');
  const refusal = { status: 403, json: { code: 'forbidden', message: 'Refused' } };
  await device.page.route('**/quotations/*', (route) => route.fulfill(refusal), { times: 1 });
  await device.goOnline();

  await device.tap(/needs attention/);
  await device.tap('Edit');
  await device.fillFields({ 'General note': 'Corrected' });
  await saveQuotation(device);
  expect(await listQuotations(await server.signIn('manager'))).toMatchObject([
    { number: expect.stringMatching(/-001$/), revision: 1, generalNote: 'Corrected' },
  ]);
});

test('catalog products go into a new quotation and into a saved one, in the brand shown', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await device.openTab('Catalog');
  await device.tap(/Surgical Kit/);
  await device.tap('Add to quotation');
  await device.tap('New quote');
  await expect(device.getRows('person-row').first()).toBeVisible();
  await device.fillFields({ 'Or find someone you know': 'Samuel' });
  await device.tap(/Samuel Mueller/);
  await saveQuotation(device);
  await device.tap('Back');
  await device.tap('Back');

  await device.tap(/Two Stage Implant/);
  await device.tap(device.getByRole('radio', 'Ossimed'));
  await device.tap('Add to quotation');
  await device.tap(/Samuel Mueller/);
  await expect(device.getRows('quotation-section')).toHaveCount(2);
  // The resumed draft must not add the product again.
  await device.page.reload();
  await saveQuotation(device);
  await expect(device.getRows('section-summary')).toHaveText([/^Surgical Kit/, /^Two Stage Implant.*Ossimed/]);
});
