import { seedAudit } from '@dev/testing/seed-records';
import { createTestServices, TEST_LOGIN } from '@dev/testing/test-services';
import { getAccountRuntime } from './account-runtime';
import { runBackgroundSync } from './run-background-sync';

async function createServicesWithAudit(options) {
  const services = createTestServices(options);
  const audit = await seedAudit((await getAccountRuntime(services, TEST_LOGIN.uid)).store);
  return { services, audit };
}

it('uploads pending work with no UI mounted', async () => {
  const { services, audit } = await createServicesWithAudit();
  await runBackgroundSync(services);
  expect(Object.keys(services.server.getAccount(TEST_LOGIN.uid).documents.audit)).toEqual([audit.id]);
});

it('reports a failure when the server is unreachable', async () => {
  const { services } = await createServicesWithAudit();
  services.remoteStore.setMode('unreachable');
  expect(await runBackgroundSync(services)).toBe(false);
});

it('sends no request after Sign out', async () => {
  const { services } = await createServicesWithAudit({ isSignedIn: false });
  await runBackgroundSync(services);
  expect(services.remoteStore.requests).toEqual([]);
});

it('shares one runtime between concurrent callers', async () => {
  const services = createTestServices();
  const [firstRuntime, secondRuntime] = await Promise.all([getAccountRuntime(services, TEST_LOGIN.uid), getAccountRuntime(services, TEST_LOGIN.uid)]);
  expect(firstRuntime).toBe(secondRuntime);
});
