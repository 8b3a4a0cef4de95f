import { FIRST_ADMINISTRATOR, startBuiltServer } from '../support/builtServer';
import { acceptInvitation, COLLEAGUE, sendInvitation, signInWithPassword } from './support/accounts';
import * as adminSteps from './support/admin';
import { expectPdfText, openCatalogFile } from './support/catalog';
import { VISITOR_FIELDS } from './support/conversations';
import { test as baseTest, expect } from './support/fixtures';
import { chooseProducts, printQuotation, saveQuotation, togglePriced } from './support/quotations';

const { CATALOG_TITLE, EVENT, PRODUCT } = adminSteps;

const test = baseTest.extend({
  async server({ serverOptions: _unusedOptions }, provide) {
    const server = await startBuiltServer();
    await provide(server);
    await server.stop();
  },
});

test('a company sets itself up on an empty database with the production build', async ({ openDevice, server }) => {
  test.slow();
  await server.createAdministrator();
  const administrator = await openDevice();
  await signInWithPassword(administrator, FIRST_ADMINISTRATOR);
  await adminSteps.openAdmin(administrator);
  await adminSteps.createEvent(administrator);
  await adminSteps.createStand(administrator);
  await adminSteps.createBrand(administrator);
  await adminSteps.createProduct(administrator);
  await adminSteps.createTemplate(administrator);
  await adminSteps.uploadCatalog(administrator);
  await adminSteps.openRow(administrator, 'Accounts');
  await sendInvitation(administrator, COLLEAGUE, [EVENT.name]);

  const colleague = await openDevice();
  await acceptInvitation(colleague, server.mailbox);
  await colleague.chooseStand(/Hall 10, B-12/);
  await openCatalogFile(colleague, CATALOG_TITLE);
  await expectPdfText(colleague, CATALOG_TITLE);
  await colleague.tap('Back');

  await colleague.openTab('Quotes');
  await colleague.tap('New quote');
  await colleague.tap('Type it in');
  await colleague.fillFields(VISITOR_FIELDS);
  await colleague.tap('Save and continue');
  await chooseProducts(colleague, [PRODUCT.name]);
  await togglePriced(colleague, 'Implant');
  await saveQuotation(colleague);

  const { pageTexts } = await printQuotation(colleague);
  expect(pageTexts[0]).toMatch(/Aydın Dental.*Two Stage Implant.*€89\.90/);
});
