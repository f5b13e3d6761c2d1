import type { Space } from '@/domain/records';
import { renderSpace } from '@dev/testing/render-space';
import { seedControl, seedFixtureLine, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { spaces } from '@/lib/database/record-tables';
import { findFollowingSpace, readSpaceTotals } from '@/lib/database/repositories/space-repository';

const getButton = (name: string) => screen.getByRole('button', { name });
const findHeading = (name: string) => screen.findByRole('heading', { name });

async function openClassroom() {
  const app = await renderSpace({
    space: { voltage: 277, hoursPerDay: 10, daysPerWeek: 5, ceilingHeight: 9 },
    async seed(store, space) {
      await seedPhoto(store, await seedFixtureLine(store, space, { quantity: 20 }));
      await seedControl(store, space);
    },
  });
  const { reader } = app.store.database;
  return {
    ...app,
    reader,
    readFollowingSpace: async () => await findFollowingSpace(reader, app.space) as Space,
    chooseMenuItem: (name: string) => app.pressButtons('Space menu', name),
    async openNextSpaceSheet() {
      await app.user.press(getButton('Next space'));
      return screen.findByLabelText('Name');
    },
  };
}

async function openEmptySpaceAfterClassroom() {
  const app = await openClassroom();
  await act(() => seedSpace(app.store, app.floor, { name: 'Lab' }));
  await app.pressButtons('Next space');
  await findHeading('No fixtures yet');
  return app;
}

describe('next space', () => {
  it('opens the following space on the floor', async () => {
    await openEmptySpaceAfterClassroom();
    expect(await findHeading('Lab')).toBeOnTheScreen();
  });

  it('adds the next name with the previous voltage and schedule, and no measurement', async () => {
    const { user, openNextSpaceSheet, readFollowingSpace } = await openClassroom();
    await openNextSpaceSheet();
    expect(screen.getByRole('radio', { name: '10 h × 5 days' })).toBeChecked();
    await user.press(getButton('Add space'));
    await findHeading('Classroom 102');
    expect(await readFollowingSpace()).toMatchObject({ voltage: 277, annualHours: 2600, ceilingHeight: null });
  });

  it('stores the chosen schedule', async () => {
    const { user, openNextSpaceSheet, readFollowingSpace } = await openClassroom();
    await openNextSpaceSheet();
    await user.press(screen.getByRole('radio', { name: '24/7' }));
    await user.press(getButton('Add space'));
    await findHeading('Classroom 102');
    expect(await readFollowingSpace()).toMatchObject({ annualHours: 8736 });
  });

  it('adds one space on a double tap', async () => {
    const { reader, openNextSpaceSheet } = await openClassroom();
    await openNextSpaceSheet();
    const addButton = getButton('Add space');
    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await findHeading('Classroom 102');
    expect(await reader.$count(spaces)).toBe(2);
  });

  it('asks for a name, and adds the space once it has one', async () => {
    const { user, openNextSpaceSheet } = await openClassroom();
    await user.clear(await openNextSpaceSheet());
    await user.press(getButton('Add space'));
    await screen.findByRole('alert', { name: 'Enter a name' });
    await user.type(screen.getByLabelText('Name'), 'Gym', { submitEditing: true });
    expect(await findHeading('Gym')).toBeOnTheScreen();
  });

  it('asks before a tap outside discards a typed name', async () => {
    const { user, openNextSpaceSheet } = await openClassroom();
    await user.type(await openNextSpaceSheet(), 'B');
    await user.press(screen.getByTestId('sheet-scrim'));
    await user.press(getButton('Keep editing'));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Classroom 102B');
  });

  it('gives the back button to the dialog first, and then to the sheet', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { user, openNextSpaceSheet } = await openClassroom();
    await user.type(await openNextSpaceSheet(), 'B');
    const pressBack = () => act(async () => addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
    await pressBack();
    expect(await findHeading('Discard this entry?')).toBeOnTheScreen();
    await pressBack();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Classroom 102B');
  });

  it('keeps the sheet and its input when the write fails', async () => {
    const { user, store, openNextSpaceSheet } = await openClassroom();
    await openNextSpaceSheet();
    jest.spyOn(store.database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));
    await user.press(getButton('Add space'));
    expect(await screen.findByText(/That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Classroom 102');
  });
});

describe('same as', () => {
  const findSourceRow = () => screen.findByRole('button', { name: /Same as Classroom 101/ });

  it('copies the fixtures and controls with one tap', async () => {
    const { user } = await openEmptySpaceAfterClassroom();
    expect(await findSourceRow()).toHaveTextContent(/20 × T8 2×4 · 2L, 2 × Switch/);
    await user.press(await findSourceRow());
    expect(await screen.findByText('Floor 1 · 20 fixtures · 1.18 kW')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Controls 1' })).toBeOnTheScreen();
  });

  it('does not list the controls of the source when the space has its own', async () => {
    const { store, readFollowingSpace } = await openEmptySpaceAfterClassroom();
    await seedControl(store, await readFollowingSpace(), { controlType: 'dimmer' });
    await screen.findByRole('tab', { name: 'Controls 1' });
    expect(await findSourceRow()).not.toHaveTextContent(/Switch/);
  });

  it('empties the space again on Undo', async () => {
    const { user, reader, readFollowingSpace } = await openEmptySpaceAfterClassroom();
    await user.press(await findSourceRow());
    await screen.findByText('Floor 1 · 20 fixtures · 1.18 kW');
    await user.press(getButton('Undo'));
    await findHeading('No fixtures yet');
    expect(await readSpaceTotals(reader, (await readFollowingSpace()).id)).toMatchObject({ lineCount: 0, controlCount: 0 });
  });
});

describe('space menu', () => {
  it('renames the space', async () => {
    const { user, chooseMenuItem } = await openClassroom();
    await chooseMenuItem('Rename');
    await user.paste(screen.getByLabelText('Name'), 'Art room');
    await user.press(getButton('Save'));
    expect(await findHeading('Art room')).toBeOnTheScreen();
  });

  it('makes the copies that the duplicate sheet previews', async () => {
    const { user, reader, chooseMenuItem } = await openClassroom();
    await chooseMenuItem('Duplicate');
    await user.press(screen.getByRole('radio', { name: '3' }));
    await screen.findByText('Adds Classroom 102 through Classroom 104');
    await user.press(getButton('Make 3 copies'));
    await screen.findByText('Added Classroom 102 through Classroom 104');
    expect(await reader.$count(spaces)).toBe(4);
  });

  it('refuses more copies than the limit', async () => {
    const { user, chooseMenuItem } = await openClassroom();
    await chooseMenuItem('Duplicate');
    await user.press(screen.getByRole('radio', { name: 'Custom' }));
    await user.paste(screen.getByLabelText('Number of copies, custom'), '101');
    expect(screen.getByRole('alert', { name: 'Enter a whole number from 1 to 100' })).toBeOnTheScreen();
    expect(getButton('Enter number of copies')).toBeDisabled();
  });

  it('marks the space as having no access, and clears the mark', async () => {
    const { user, chooseMenuItem, readFollowingSpace } = await openEmptySpaceAfterClassroom();
    await chooseMenuItem('No access');
    await waitFor(async () => expect(await readFollowingSpace()).toMatchObject({ skipReason: 'no_access' }));
    await user.press(await screen.findByRole('button', { name: 'Clear' }));
    await waitFor(async () => expect(await readFollowingSpace()).toMatchObject({ skipReason: null }));
  });

  it('does not offer "No fixtures here" for a space with fixtures', async () => {
    const { user } = await openClassroom();
    await user.press(getButton('Space menu'));
    expect(getButton('No fixtures here')).toBeDisabled();
  });

  it('says what a deletion takes with it, then leaves the space', async () => {
    const { user, chooseMenuItem } = await openClassroom();
    await chooseMenuItem('Delete');
    await screen.findByText('This also deletes its 20 fixtures, 1 control and 1 photo on all your devices.');
    await user.press(getButton('Delete'));
    expect(await screen.findByText('Space deleted')).toBeOnTheScreen();
    expect(await findHeading('Riverside Middle School')).toBeOnTheScreen();
  });
});
