import type { RecordStore } from '@/lib/database/record-store';
import { renderApp } from '@dev/testing/render-app';
import { seedAudit, seedAuditWithSpace, seedFixtureLine, seedFloor, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { deleteAudit } from '@/lib/database/repositories/audit-repository';
import { deleteFloor } from '@/lib/database/repositories/floor-repository';

const PHONE_WIDTH = 390;
const TABLET_WIDTH = 1133;

function setWindowWidth(width: number) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));
}

/** Floor 1 has a counted classroom and an empty gym. Floor 2 has `upperSpaceCount` offices. */
async function openAudit(upperSpaceCount = 1) {
  const app = await renderApp({
    async seed(store: RecordStore) {
      const { audit, floor, space } = await seedAuditWithSpace(store);
      await seedPhoto(store, await seedFixtureLine(store, space, { wattsPerFixture: 32 }));
      await seedSpace(store, floor, { name: 'Gym' });
      const upperFloor = await seedFloor(store, audit, { name: 'Floor 2' });
      for (let roomNumber = 1; roomNumber <= upperSpaceCount; roomNumber += 1) {
        await seedSpace(store, upperFloor, { name: `Office ${roomNumber}` });
      }
      return { audit, floor };
    },
  });

  await app.pressButtons(/^Riverside Middle School/);
  await screen.findByText('Gym');
  return app;
}

async function expectRows(expectedNames: string[]) {
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Options for/ }).map(button => button.props.accessibilityLabel))
    .toEqual(expectedNames.map(name => `Options for ${name}`)));
}

beforeEach(() => setWindowWidth(PHONE_WIDTH));

describe('audit detail', () => {
  it('shows the totals of the audit, of each floor and of each space', async () => {
    await openAudit();

    expect(await screen.findByLabelText('0.38 Connected kW')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 Photos')).toBeOnTheScreen();
    expect(await screen.findByText('2 spaces · 12 fixtures')).toBeOnTheScreen();
    expect(screen.getByText('12 fixtures · 0.38 kW')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Gym/ })).toHaveTextContent(/Not counted/);
  });

  it('expands and collapses floors', async () => {
    const { pressButtons } = await openAudit();

    await pressButtons(/^Floor 2/, /^Floor 1/);

    expect(await screen.findByText('Office 1')).toBeOnTheScreen();
    expect(screen.queryByText('Gym')).not.toBeOnTheScreen();
  });

  it('suggests the next floor name and expands the new floor', async () => {
    const { pressButtons } = await openAudit();

    await pressButtons('Add floor');
    await screen.findByDisplayValue('Floor 3');
    await pressButtons('Add floor');

    expect(await screen.findByRole('button', { name: 'Add space to Floor 3' })).toBeOnTheScreen();
  });

  it('opens a new space at once and lists it after going back', async () => {
    const { pressButtons } = await openAudit();

    await pressButtons('Add space to Floor 1');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Library');
    await pressButtons('Add space');
    await screen.findByRole('heading', { name: 'Library' });
    await pressButtons('Back');

    expect(await screen.findByRole('button', { name: /^Library/ })).toBeOnTheScreen();
  });

  it.each([['Floor 1', 'Rename floor'], ['Gym', 'Rename space']])('renames %s', async (name, menuItem) => {
    const { pressButtons } = await openAudit();

    await pressButtons(`Options for ${name}`, menuItem);
    fireEvent.changeText(await screen.findByDisplayValue(name), 'Annex');
    await pressButtons('Save');

    expect(await screen.findByRole('button', { name: /^Annex/ })).toBeOnTheScreen();
  });

  it('moves a space up from its menu', async () => {
    const { pressButtons } = await openAudit();

    await pressButtons('Options for Gym', 'Move up');

    await expectRows(['Floor 1', 'Gym', 'Classroom 101', 'Floor 2']);
  });

  it('keeps the order that was set in the reorder view', async () => {
    const { pressButtons } = await openAudit();

    await pressButtons('Options for Gym', 'Reorder spaces', 'Move Classroom 101 down', 'Done');

    await expectRows(['Floor 1', 'Gym', 'Classroom 101', 'Floor 2']);
  });

  it('duplicates a floor from its menu', async () => {
    const { pressButtons } = await openAudit();

    await pressButtons('Options for Floor 1', 'Duplicate floor', 'Make 1 copy');

    expect(await screen.findByLabelText('24 Fixtures')).toBeOnTheScreen();
  });

  it('deletes a floor after a confirmation that says what goes with it', async () => {
    const { pressButtons } = await openAudit();
    await pressButtons('Options for Floor 1', 'Delete floor');
    await screen.findByText('This also deletes its 2 spaces, 12 fixtures and 1 photo on all your devices.');

    await pressButtons('Delete');

    await expectRows(['Floor 2']);
  });

  it('deletes a space from its menu', async () => {
    const { pressButtons } = await openAudit();

    await pressButtons('Options for Classroom 101', 'Delete space', 'Delete');

    await expectRows(['Floor 1', 'Gym', 'Floor 2']);
  });

  it('finds a space on a collapsed floor', async () => {
    await openAudit(30);

    fireEvent.changeText(screen.getByLabelText('Find a space'), 'OFFICE 28');

    expect(await screen.findByText('Office 28')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Office|Gym|Classroom)/ })).toHaveLength(1);
  });

  it('expands a first floor that arrives while the audit is open', async () => {
    const { pressButtons, store, seeded: audit } = await renderApp({ seed: seedAudit });
    await pressButtons(/^Riverside Middle School/);
    await screen.findByText('No floors yet');

    await act(async () => seedSpace(store, await seedFloor(store, audit)));

    expect(await screen.findByText('Classroom 101')).toBeOnTheScreen();
  });

  it('returns to the list without a warning after deleting the audit', async () => {
    const { pressButtons } = await openAudit();

    await pressButtons('Audit options', 'Delete audit', 'Delete');

    expect(await screen.findByText('No audits yet')).toBeOnTheScreen();
    expect(screen.queryByText(/another device/)).not.toBeOnTheScreen();
  });

  it('says that the open audit was deleted elsewhere and returns to the list', async () => {
    const { store, seeded } = await openAudit();

    await act(() => deleteAudit(store, seeded.audit.id));

    expect(await screen.findByText('This audit was deleted on another device.')).toBeOnTheScreen();
    expect(await screen.findByText('No audits yet')).toBeOnTheScreen();
  });

  it('leaves the reorder view when its floor is deleted elsewhere', async () => {
    const { pressButtons, store, seeded } = await openAudit();
    await pressButtons('Options for Gym', 'Reorder spaces');
    await screen.findByRole('button', { name: 'Move Gym up' });

    await act(() => deleteFloor(store, seeded.floor.id));

    expect(await screen.findByText('This floor was deleted on another device.')).toBeOnTheScreen();
    await expectRows(['Floor 2']);
  });
});

describe('two panes', () => {
  it('opens a space beside the tree', async () => {
    setWindowWidth(TABLET_WIDTH);
    const { pressButtons } = await openAudit();
    expect(screen.getByText('Choose a space')).toBeOnTheScreen();

    await pressButtons(/^Gym/);

    expect(await screen.findByRole('heading', { name: 'Gym' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Gym/ })).toBeSelected();
  });

  it('shows the selected space alone after a rotation, and Back returns to the tree', async () => {
    setWindowWidth(TABLET_WIDTH);
    const { pressButtons } = await openAudit();
    await pressButtons(/^Gym/);

    setWindowWidth(PHONE_WIDTH);
    await screen.findByRole('heading', { name: 'Gym' });
    expect(screen.queryByText('Floors and spaces')).not.toBeOnTheScreen();
    await pressButtons('Back');

    expect(await screen.findByText('Floors and spaces')).toBeOnTheScreen();
  });

  it('adds the tree, expanded at the open space, after a rotation', async () => {
    const { pressButtons } = await openAudit();
    await pressButtons(/^Floor 2/, /^Office 1/);

    setWindowWidth(TABLET_WIDTH);

    expect(await screen.findByRole('button', { name: /^Office 1/, selected: true })).toBeOnTheScreen();
  });

  it('clears the selection when its floor is deleted', async () => {
    setWindowWidth(TABLET_WIDTH);
    const { pressButtons } = await openAudit();

    await pressButtons(/^Gym/, 'Options for Floor 1', 'Delete floor', 'Delete');

    expect(await screen.findByText('Choose a space')).toBeOnTheScreen();
  });
});
