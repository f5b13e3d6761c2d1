import type { FakeRemoteServer } from '@dev/fakes/fake-remote-server';
import type { TestServices } from './test-services';
import type { RecordStore } from '@/lib/database/record-store';
import { timeoutManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { App } from '@/app/app';
import { getAccountRuntime } from '@/lib/session/account-runtime';
import { createTestServices, TEST_LOGIN } from './test-services';
import { createUserActions } from './user-actions';

// React Query's five-minute garbage collection timers would keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => (setTimeout(callback, delayMs) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => (setInterval(callback, delayMs) as unknown as NodeJS.Timeout).unref(),
  clearInterval: timer => clearInterval(timer),
});

type RenderAppOptions<Seeded> = {
  /** Writes the records that exist at launch. Its result is returned as `seeded`. */
  seed?: (store: RecordStore) => Promise<Seeded>;
  isSignedIn?: boolean;
  isOnline?: boolean;
  /** Changes the fakes before launch. */
  prepare?: (services: TestServices) => void;
  server?: FakeRemoteServer;
};

/** Mounts the whole app on real SQLite and the real sync engine, with fakes for the device and the servers. */
export async function renderApp<Seeded = undefined>({ seed, prepare, isSignedIn = true, isOnline = true, server }: RenderAppOptions<Seeded> = {}) {
  // SQLite reads and the sync workers update the screens on their own schedule, outside any `act` scope.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const services = createTestServices({ isSignedIn, isOnline, server });
  prepare?.(services);
  const { store } = await getAccountRuntime(services, TEST_LOGIN.uid);
  const seeded = await seed?.(store) as Seeded;
  render(<App services={services} />);

  return {
    ...createUserActions(),
    services,
    store,
    seeded,
    /** Launches the app again on the same stored data, and returns the new process's record store. */
    async restart(): Promise<RecordStore> {
      screen.unmount();
      // A new services object has no open account, as after a process restart.
      const restartedServices = { ...services };
      const runtime = await getAccountRuntime(restartedServices, TEST_LOGIN.uid);
      render(<App services={restartedServices} />);
      return runtime.store;
    },
  };
}
