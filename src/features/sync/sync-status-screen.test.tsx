import { renderApp } from '@dev/testing/render-app';
import { seedAudit, seedAuditWithSpace, seedFixtureLine, seedPhoto } from '@dev/testing/seed-records';
import { createSyncedDevices, TEST_OWNER_ID } from '@dev/testing/test-device';
import { TEST_LOGIN } from '@dev/testing/test-services';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getAccountRuntime } from '@/lib/session/account-runtime';
import { MAX_ATTEMPTS } from '@/lib/sync/retry-policy';

async function renderSyncStatus(options) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('button', { name: 'Sync status' }));
  await screen.findByRole('heading', { name: 'Sync status' });
  return app;
}

async function seedAuditWithPhoto(store) {
  const { space } = await seedAuditWithSpace(store);
  await seedPhoto(store, space);
}

async function renderRefusedLine() {
  const app = await renderSyncStatus({ seed: seedAuditWithSpace });
  const { syncEngine } = await getAccountRuntime(app.services, TEST_LOGIN.uid);
  const id = app.store.createId();
  app.services.server.refusedRecordIds.add(id);
  await act(async () => {
    await seedFixtureLine(app.store, app.seeded.space, { id });
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      await syncEngine.syncNow();
    }
  });
  return app;
}

describe('sync status', () => {
  it('shows the time of the last success', async () => {
    await renderSyncStatus({ seed: seedAudit });
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced today at /)).toBeOnTheScreen();
  });

  it('counts the changes and photos that wait in each audit', async () => {
    await renderSyncStatus({ seed: seedAuditWithPhoto, isOnline: false });
    expect(await screen.findByText('3 changes and 1 photo waiting')).toBeOnTheScreen();
  });

  it('shows the progress of an upload', async () => {
    const stallWrites = (request, execute) => request.type === 'writeBatch' ? new Promise(() => {}) : Promise.resolve(execute());
    await renderSyncStatus({ seed: seedAuditWithSpace, prepare: services => services.remoteStore.setInterceptor(stallWrites) });
    expect(await screen.findByText('Uploading 1 of 3')).toBeOnTheScreen();
  });

  it('says when the server cannot be reached', async () => {
    await renderSyncStatus({ seed: seedAudit, prepare: services => services.remoteStore.setMode('unreachable') });
    expect(await screen.findByText('Can’t reach the server')).toBeOnTheScreen();
  });

  it('says why photos wait when no photo store is configured', async () => {
    await renderSyncStatus({ seed: seedAuditWithPhoto, prepare: services => services.photos.store = null });
    expect(await screen.findByText(/no photo storage set up/)).toBeOnTheScreen();
  });

  it('names a refused record and its space', async () => {
    await renderRefusedLine();
    expect(await screen.findByText('Fixture count · Classroom 101')).toBeOnTheScreen();
  });

  it('uploads a refused record on Retry', async () => {
    const { user, services } = await renderRefusedLine();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    services.server.refusedRecordIds.clear();
    await user.press(retryButton);
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('warns before signing out with pending work', async () => {
    const { user } = await renderSyncStatus({ seed: seedAuditWithSpace, isOnline: false });
    await screen.findByText('3 changes waiting');
    await user.press(screen.getByRole('button', { name: 'Sign out' }));
    expect(await screen.findByText(/^3 items haven’t uploaded yet/)).toBeOnTheScreen();
  });
});

describe('the first download', () => {
  it('replaces the empty state while it runs', async () => {
    await renderApp({ prepare: services => services.remoteStore.setMode('stalled') });
    expect(await screen.findByText('Getting your audits')).toBeOnTheScreen();
    expect(screen.queryByText('No audits yet')).not.toBeOnTheScreen();
  });

  async function renderPartlyDownloadedAudit() {
    const { server } = await createSyncedDevices();
    server.restoreBackup(TEST_LOGIN.uid, server.createBackup(TEST_OWNER_ID));
    let pageCount = 0;
    const stallSecondPage = (request, execute) => request.type === 'readPage' && ++pageCount > 1 ? new Promise(() => {}) : Promise.resolve(execute());
    return renderApp({ server, prepare: services => services.remoteStore.setInterceptor(stallSecondPage) });
  }

  it('does not call a partly downloaded audit synced', async () => {
    await renderPartlyDownloadedAudit();
    expect(await screen.findByText('Syncing')).toBeOnTheScreen();
  });

  it('says that the floors of a partly downloaded audit have not arrived', async () => {
    const { user } = await renderPartlyDownloadedAudit();
    await user.press(await screen.findByText('Riverside Middle School'));
    expect(await screen.findByText('Getting the floors')).toBeOnTheScreen();
    expect(screen.getByText(/hasn’t finished downloading/)).toBeOnTheScreen();
  });

  it('does not apply to an audit that was created on this device', async () => {
    const { user } = await renderApp({ seed: seedAudit, isOnline: false });
    await user.press(await screen.findByText('Riverside Middle School'));
    expect(await screen.findByText('No floors yet')).toBeOnTheScreen();
    expect(screen.queryByText(/hasn’t finished downloading/)).not.toBeOnTheScreen();
  });

  it('says that it waits for a connection', async () => {
    await renderApp({ isOnline: false });
    expect(await screen.findByText('Your audits aren’t here yet')).toBeOnTheScreen();
  });
});

describe('triggers', () => {
  it('uploads on reconnect', async () => {
    const { services } = await renderApp({ seed: seedAudit, isOnline: false });
    await screen.findByText('Pending 1');
    act(() => services.network.setOnline(true));
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it('uploads on foreground without waiting for the backoff', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const { services } = await renderSyncStatus({ seed: seedAudit, prepare: services => services.remoteStore.setMode('unreachable') });
    await screen.findByText('Can’t reach the server');
    services.remoteStore.setMode('available');
    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});
