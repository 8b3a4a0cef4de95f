import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';
import { buildPerson, eventId } from '../../support/builders';
import { startTestServer } from '../../support/testServer';

async function serveSample() {
  const server = await startTestServer({ storeKind: 'memory', sample: 'full' });
  process.once('disconnect', () => server.stop());

  // The sample has no duplicate and no entry in the audit log.
  const admin = await server.signIn('admin');
  await admin.create(
    '/people',
    buildPerson({ eventId, firstName: 'Marco', lastName: 'Bellini', company: 'Studio Bellini' }),
  );
  await admin.read(`/events/${eventId}/export`, { format: 'csv' });

  process.send({ TEST_SERVER_URL: server.url, TEST_EMAIL: DEV_USERS.admin.email, TEST_PASSWORD: DEV_PASSWORD });
}

void serveSample();
