import { renderApp } from '@dev/testing/render-app';
import { seedAudit } from '@dev/testing/seed-records';
import { OTHER_TEST_LOGIN, TEST_LOGIN } from '@dev/testing/test-services';
import { act, screen, waitFor, within } from '@testing-library/react-native';

async function signIn(user, { email, password }) {
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function signOut(user) {
  await user.press(await screen.findByRole('button', { name: 'Sync status' }));
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  await user.press(within(await screen.findByLabelText(/^Sign out.*\?$/)).getByRole('button', { name: 'Sign out' }));
}

const listServerAudits = (services, login) => Object.values(services.server.getAccount(login.uid).documents.audit);

describe('signing in', () => {
  it('opens the audit list', async () => {
    const { user } = await renderApp({ isSignedIn: false });
    await signIn(user, TEST_LOGIN);
    expect(await screen.findByText('No audits yet')).toBeOnTheScreen();
  });

  it('names each missing field', async () => {
    const { user } = await renderApp({ isSignedIn: false });
    await user.press(await screen.findByRole('button', { name: 'Sign in' }));
    expect(await screen.findByText(/^Enter your email/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('shows progress while the request is open', async () => {
    let resume;
    const { user } = await renderApp({ isSignedIn: false, prepare: services => resume = services.auth.stall() });
    await signIn(user, TEST_LOGIN);
    expect(await screen.findByRole('button', { name: 'Signing in…' })).toBeBusy();
    await act(async () => resume());
  });

  it.each([
    ['invalid_credentials', /email and password don’t match/],
    ['disabled', /account has been disabled/],
    ['unreachable', /Can’t reach the sign-in service/],
    ['timeout', /taking too long/],
  ])('explains the failure %s', async (failure, expectedMessage) => {
    const { user } = await renderApp({ isSignedIn: false, prepare: services => services.auth.setSignInFailure(failure) });
    await signIn(user, TEST_LOGIN);
    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });
});

describe('a cached session', () => {
  it('opens the audit list while Auth is stalled', async () => {
    await renderApp({ seed: seedAudit, prepare: services => services.auth.stall() });
    expect(await screen.findByText('Riverside Middle School')).toBeOnTheScreen();
  });

  it('opens the audit list with the offline banner in airplane mode', async () => {
    await renderApp({ seed: seedAudit, isOnline: false });
    expect(await screen.findByText('Riverside Middle School')).toBeOnTheScreen();
    expect(screen.getByText('Offline. Your work is saved on this device.')).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  it('keeps the audit list editable', async () => {
    const { user } = await renderApp({ seed: seedAudit, prepare: services => services.auth.expireSession() });
    await screen.findByText(/^Sign in again to keep uploading/);
    await user.press(await screen.findByRole('button', { name: 'New audit' }));
    await user.paste(await screen.findByLabelText('Site name'), 'Lakeview Offices');
    await user.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByRole('heading', { name: 'Lakeview Offices' })).toBeOnTheScreen();
  });

  it('resumes the upload after a new sign-in', async () => {
    const { user } = await renderApp({ seed: seedAudit, prepare: services => services.auth.expireSession() });
    await screen.findByText('Pending 1');
    await user.press(await screen.findByRole('button', { name: 'Sign in' }));
    await user.paste(await screen.findByLabelText('Password'), TEST_LOGIN.password);
    await user.press(screen.getByRole('button', { name: 'Sign in' }));
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('signing out with pending work', () => {
  async function switchToOtherAccount() {
    const app = await renderApp({ seed: seedAudit, isOnline: false });
    await signOut(app.user);
    await screen.findByLabelText('Email');
    act(() => app.services.network.setOnline(true));
    await signIn(app.user, OTHER_TEST_LOGIN);
    await screen.findByText('No audits yet');
    return app;
  }

  it('neither shows nor uploads the work for the next account', async () => {
    const { services } = await switchToOtherAccount();
    expect([...listServerAudits(services, TEST_LOGIN), ...listServerAudits(services, OTHER_TEST_LOGIN)]).toEqual([]);
  });

  it('uploads the work when its account returns', async () => {
    const { user, services } = await switchToOtherAccount();
    await signOut(user);
    await signIn(user, TEST_LOGIN);
    await waitFor(() => expect(listServerAudits(services, TEST_LOGIN)).toHaveLength(1));
  });
});
