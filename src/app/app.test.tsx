import { openSettings } from '@dev/testing/drawer-actions';
import { renderApp } from '@dev/testing/render-app';
import { seedAudit } from '@dev/testing/seed-records';
import { createTestServices, TEST_LOGIN } from '@dev/testing/test-services';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';
import { getAccountRuntime } from '@/lib/session/account-runtime';
import { App } from './app';

describe('settings', () => {
  it('applies the chosen theme', async () => {
    const { user } = await renderApp();
    await openSettings(user);
    await user.press(screen.getByRole('radio', { name: 'Dark' }));
    expect(Uniwind.currentTheme).toBe('dark');
  });

  it('keeps a default unit after a restart', async () => {
    const { user, restart } = await renderApp();
    await openSettings(user);
    await user.press(screen.getByRole('radio', { name: 'lux' }));
    await restart();
    await openSettings(user);
    expect(screen.getByRole('radio', { name: 'lux' })).toBeChecked();
  });
});

describe('a database that fails to open', () => {
  async function renderAfterOpenFailure() {
    const services = createTestServices();
    await seedAudit((await getAccountRuntime(services, TEST_LOGIN.uid)).store);
    const openSqlConnection = jest.fn(services.openSqlConnection).mockRejectedValueOnce(new Error('disk I/O error'));
    render(<App services={{ ...services, openSqlConnection }} />);
  }

  // React logs each error that a boundary catches.
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  it('shows the recovery screen with the cause', async () => {
    await renderAfterOpenFailure();
    expect(await screen.findByRole('heading', { name: 'Luxtally hit a problem' })).toBeOnTheScreen();
    expect(screen.getByText('disk I/O error')).toBeOnTheScreen();
  });

  it('opens the stored audits on Try again', async () => {
    await renderAfterOpenFailure();
    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('Riverside Middle School')).toBeOnTheScreen();
  });
});
