import type { NewRecord } from '@/lib/database/record-writes';
import { renderSpace } from '@dev/testing/render-space';
import { seedControl } from '@dev/testing/seed-records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listControls, updateControl } from '@/lib/database/repositories/control-repository';

async function renderControls(control?: Partial<NewRecord<'control'>>) {
  const app = await renderSpace({ seed: async (store, space) => control && seedControl(store, space, control) });
  await app.pressByRole('tab', /^Controls/);
  return {
    ...app,
    waitForStoredControls: (expected: object[]) =>
      waitFor(async () => expect(await listControls(app.store.database.reader, app.space.id)).toMatchObject(expected)),
  };
}

describe('the Controls tab', () => {
  it('lists a new control under its kind', async () => {
    const { pressButtons, pressRadios, replaceText } = await renderControls();

    await pressButtons('Add proposed control');
    await pressRadios('Daylight sensor');
    await replaceText('Note (optional)', 'By the windows');
    await pressButtons('+5', 'Add');

    await screen.findByRole('button', { name: 'Increase Daylight sensor, Proposed' });
    const getTextsInOrder = () => screen.getAllByText(/^(?:Existing|Proposed|By the windows)$/).map(text => text.props.children);
    await waitFor(() => expect(getTextsInOrder()).toEqual(['Existing', 'Proposed', 'By the windows']));
  });

  it('needs a count before it adds', async () => {
    const { pressButtons } = await renderControls();

    await pressButtons('Add existing control');

    expect(screen.getByRole('button', { name: 'Enter count' })).toBeDisabled();
  });

  it('adds one control for a double tap', async () => {
    const { pressButtons, waitForStoredControls } = await renderControls();
    await pressButtons('Add existing control', '+1');
    const addButton = screen.getByRole('button', { name: 'Add' });

    fireEvent.press(addButton);
    fireEvent.press(addButton);

    await screen.findByRole('button', { name: 'Increase Switch, Existing' });
    await waitForStoredControls([{ kind: 'existing', controlType: 'switch', quantity: 1, note: null }]);
  });

  it('adds one switch without the sheet, also for a double tap', async () => {
    const { waitForStoredControls } = await renderControls();
    const addSwitchButton = await screen.findByRole('button', { name: 'Add 1 switch' });

    fireEvent.press(addSwitchButton);
    fireEvent.press(addSwitchButton);

    await screen.findByRole('button', { name: 'Increase Switch, Existing' });
    await waitForStoredControls([{ kind: 'existing', controlType: 'switch', quantity: 1 }]);
    expect(screen.queryByRole('button', { name: 'Add 1 switch' })).not.toBeOnTheScreen();
  });

  it('edits the kind, type, count and note', async () => {
    const { pressButtons, pressRadios, replaceText, waitForStoredControls } = await renderControls({ note: 'By each door' });

    await pressButtons('Edit Switch, Existing');
    await pressRadios('Proposed', 'Dimmer');
    await replaceText('Note (optional)', ' ');
    await pressButtons('+10', 'Save');

    await waitForStoredControls([{ kind: 'proposed', controlType: 'dimmer', quantity: 12, note: null }]);
  });

  it('keeps a count that arrived while the type was being edited', async () => {
    const { store, seeded, pressButtons, pressRadios, waitForStoredControls } = await renderControls({});
    await pressButtons('Edit Switch, Existing');
    await updateControl(store, { id: seeded!.id, changes: { quantity: 9 } });

    await pressRadios('Timer');
    await pressButtons('Save');

    await waitForStoredControls([{ controlType: 'timer', quantity: 9 }]);
  });

  it('counts each tap on +1', async () => {
    const { pressButtons, waitForStoredControls } = await renderControls({ quantity: 2 });

    await pressButtons('Increase Switch, Existing', 'Increase Switch, Existing');

    await waitForStoredControls([{ quantity: 4 }]);
  });

  it('deletes a control on −1 at 1 once confirmed', async () => {
    const { pressButtons, waitForStoredControls } = await renderControls({ quantity: 1 });

    await pressButtons('Decrease Switch, Existing', 'Delete');

    await waitForStoredControls([]);
  });

  it('deletes a control from its sheet and closes the sheet', async () => {
    const { pressButtons, waitForStoredControls } = await renderControls({});

    await pressButtons('Edit Switch, Existing', 'Delete control', 'Delete');

    await screen.findByRole('button', { name: 'Add existing control' });
    await waitForStoredControls([]);
  });
});
