import type { TestServices } from '@dev/testing/test-services';
import type { Floor, Space } from '@/domain/records';
import type { RecordStore } from '@/lib/database/record-store';
import { renderApp } from '@dev/testing/render-app';
import { seedAuditWithSpace, seedControl, seedFixtureLine, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type SeedExtra = (store: RecordStore, floor: Floor, space: Space) => Promise<unknown>;

/** Opens an audit that has nothing missing, apart from what `seedExtra` adds. */
async function openAudit(seedExtra?: SeedExtra, prepare?: (services: TestServices) => void) {
  const app = await renderApp({
    prepare,
    isOnline: false,
    async seed(store) {
      const { floor, space } = await seedAuditWithSpace(store, { hoursPerDay: 10, daysPerWeek: 5, areaValue: 800 });
      await seedPhoto(store, await seedFixtureLine(store, space, { wattsPerFixture: 100, quantity: 10 }));
      await seedExtra?.(store, floor, space);
    },
  });

  await app.pressButtons(/^Riverside Middle School/);
  return app;
}

const seedUnscheduledGym: SeedExtra = async (store, floor) => seedFixtureLine(store, await seedSpace(store, floor, { name: 'Gym' }), { wattsPerFixture: 100, quantity: 5 });

describe('audit summary', () => {
  it('says which spaces the energy and the density leave out', async () => {
    const { pressButtons } = await openAudit(seedUnscheduledGym);

    await pressButtons('Audit options', 'Audit summary');

    expect(await screen.findByLabelText('2,600 kWh a year')).toBeOnTheScreen();
    expect(screen.getByText('kWh a year leaves out 1 space with no schedule.')).toBeOnTheScreen();
    expect(screen.getByText('1.25 W/ft²')).toBeOnTheScreen();
    expect(screen.getByText('Leaves out 1 space with no area')).toBeOnTheScreen();
  });

  it('lists the load by type and the controls', async () => {
    const { pressButtons } = await openAudit((store, _floor, space) => seedControl(store, space, { kind: 'proposed', controlType: 'occupancy_sensor' }));

    await pressButtons('Audit options', 'Audit summary');

    expect(await screen.findByText(/^T8 2×4 · 2L ×\s10$/)).toBeOnTheScreen();
    expect(screen.getByText('1.00 kW')).toBeOnTheScreen();
    expect(screen.getByText('Occupancy sensor')).toBeOnTheScreen();
    expect(screen.getByText('Nothing looks missing')).toBeOnTheScreen();
  });

  it('groups entries of one kind until the group is expanded', async () => {
    const { pressButtons } = await openAudit(async (store, floor) => {
      for (const name of ['Gym', 'Library', 'Stage']) {
        await seedSpace(store, floor, { name });
      }
    });
    await pressButtons('Mark complete');
    await screen.findByText('Gym and 2 more');
    expect(screen.queryByText('Stage')).not.toBeOnTheScreen();

    await pressButtons(/3 spaces not counted/, /^Stage/);

    expect(await screen.findByRole('heading', { name: 'Stage' })).toBeOnTheScreen();
  });

  it('opens the space details for a missing schedule and drops the entry once it is fixed', async () => {
    const { pressButtons } = await openAudit(seedUnscheduledGym);

    await pressButtons('Mark complete', /No schedule/);
    fireEvent.changeText(await screen.findByLabelText('Hours a day'), '8');
    fireEvent.changeText(screen.getByLabelText('Days a week'), '5');
    await pressButtons('Back');

    expect(await screen.findByText('Nothing looks missing')).toBeOnTheScreen();
  });

  it('opens the fixture line for a missing mount height', async () => {
    const { pressButtons } = await openAudit((store, _floor, space) => seedFixtureLine(store, space, { style: 'high_bay' }));

    await pressButtons('Mark complete', /No mount height/);

    expect(await screen.findByRole('heading', { name: 'T8 high bay' })).toBeOnTheScreen();
  });

  it('shares the CSV while offline', async () => {
    const { pressButtons, services } = await openAudit();

    await pressButtons('Audit options', 'Audit summary', 'Share as CSV');

    await waitFor(() => expect(services.sharedFiles)
      .toEqual([{ fileName: 'Riverside-Middle-School-audit.csv', mimeType: 'text/csv', text: expect.stringContaining('Classroom 101') }]));
  });

  it('says when sharing fails', async () => {
    const { pressButtons } = await openAudit(undefined, (services) => {
      services.shareTextFile = () => Promise.reject(new Error('no space left on device'));
    });

    await pressButtons('Audit options', 'Share as CSV');

    expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('mark complete', () => {
  it('completes the audit at once when nothing looks missing', async () => {
    const { pressButtons } = await openAudit();

    await pressButtons('Mark complete');

    expect(await screen.findByText('Complete')).toBeOnTheScreen();
  });

  it('shows the checklist first, which does not block', async () => {
    const { pressButtons } = await openAudit(seedUnscheduledGym);

    await pressButtons('Mark complete');
    await screen.findByText('Check before you leave');
    await pressButtons('Mark complete');

    expect(await screen.findByText('Complete')).toBeOnTheScreen();
  });

  it('reopens a complete audit', async () => {
    const { pressButtons } = await openAudit();
    await pressButtons('Mark complete');
    await screen.findByText('Complete');

    await pressButtons('Audit options', 'Reopen audit');

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });
});
