import type { Space } from '@/domain/records';
import { renderSpace } from '@dev/testing/render-space';
import { seedSpace } from '@dev/testing/seed-records';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { getLiveRecord } from '@/lib/database/record-reads';
import { updateSpace } from '@/lib/database/repositories/space-repository';

const SKIP_BLUR = { skipBlur: true };

async function openDetails(overrides: Partial<Space> = {}) {
  const app = await renderSpace({ space: overrides });
  await app.pressButtons('Space details');
  const readSpace = () => getLiveRecord(app.store.database.reader, 'space', app.space.id);
  const expectStored = (expected: Partial<Space>) => waitFor(async () => expect(await readSpace()).toMatchObject(expected));
  return { ...app, readSpace, expectStored };
}

const getField = (label: string) => screen.getByLabelText(label);

describe('space details', () => {
  it('reads "7,5" hours as 7.5 and derives the annual hours', async () => {
    const { user, expectStored } = await openDetails({ daysPerWeek: 5 });
    await user.type(getField('Hours a day'), '7,5');
    await expectStored({ hoursPerDay: 7.5, annualHours: 1950 });
    expect(getField('Hours a day')).toHaveDisplayValue('7.5');
    expect(await screen.findByText('1,950')).toBeOnTheScreen();
  });

  it('reads " 1,500 " square feet as 1500 on a US device', async () => {
    const { user, expectStored } = await openDetails();
    await user.type(getField('Floor area'), ' 1,500 ');
    await expectStored({ areaValue: 1500, areaUnit: 'ft2' });
  });

  it('shows the hours of a space with no schedule as unknown', async () => {
    await openDetails();
    expect(getField('Hours a year: Unknown')).toBeOnTheScreen();
  });

  it('stores an emptied field as unknown', async () => {
    const { user, expectStored } = await openDetails({ areaValue: 900 });
    await user.clear(getField('Floor area'));
    await expectStored({ areaValue: null });
  });

  it('shows the range and restores the earlier value when an entry turns invalid', async () => {
    const { user, expectStored } = await openDetails({ ceilingHeight: 3 });
    await user.type(getField('Ceiling height'), '5', SKIP_BLUR);
    await expectStored({ ceilingHeight: 35 });
    await user.type(getField('Ceiling height'), '0');
    await expectStored({ ceilingHeight: 3 });
    expect(screen.getByRole('alert', { name: 'Enter a number from 0 to 300' })).toBeOnTheScreen();
  });

  it('announces a range message to screen readers', async () => {
    const { replaceText } = await openDetails();
    await replaceText('Days a week', '8');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a whole number from 0 to 7');
  });

  it('stops selecting the text of a number field once typing has begun', async () => {
    const { user } = await openDetails();
    expect(getField('Floor area')).toHaveProp('selectTextOnFocus', true);
    await user.type(getField('Floor area'), '1', SKIP_BLUR);
    expect(getField('Floor area')).toHaveProp('selectTextOnFocus', false);
  });

  it('keeps the name when its field is emptied', async () => {
    const { user, readSpace, space } = await openDetails();
    await user.clear(getField('Name'));
    expect(screen.getByRole('alert', { name: 'Enter a name' })).toBeOnTheScreen();
    expect(await readSpace()).toEqual(space);
  });

  it('stores a name with quotes, emoji and a percent sign', async () => {
    const { user, expectStored } = await openDetails();
    await user.paste(getField('Name'), ' Bob\'s "100%" 💡 ');
    await expectStored({ name: 'Bob\'s "100%" 💡' });
    expect(await screen.findByRole('heading', { name: 'Bob\'s "100%" 💡' })).toBeOnTheScreen();
  });

  it('still stores 50 fc after toggling to lux and back ten times', async () => {
    const { user, readSpace, space } = await openDetails({ lightLevel: 50 });
    for (let toggleCount = 0; toggleCount < 10; toggleCount++) {
      await user.press(screen.getByRole('radio', { name: 'lux' }));
      expect(getField('Measured light level')).toHaveDisplayValue('538');
      await user.press(screen.getByRole('radio', { name: 'fc' }));
    }
    expect(getField('Measured light level')).toHaveDisplayValue('50');
    expect(await readSpace()).toEqual(space);
  });

  it('stores a typed value in the unit shown', async () => {
    const { user, expectStored } = await openDetails({ lightLevel: 50 });
    await user.press(screen.getByRole('radio', { name: 'lux' }));
    await user.paste(getField('Measured light level'), '400');
    await expectStored({ lightLevel: 400, lightUnit: 'lux' });
  });

  it('saves an entry when the auditor leaves in the middle of it', async () => {
    const { user, expectStored } = await openDetails();
    await user.type(getField('Notes'), 'Locked', SKIP_BLUR);
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await expectStored({ notes: 'Locked' });
  });

  it('saves an entry without the pause when the app goes to the background', async () => {
    const { user, readSpace } = await openDetails();
    await user.type(getField('Floor area'), '9', SKIP_BLUR);
    await act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')));
    expect(await readSpace()).toMatchObject({ areaValue: 9 });
  });

  it('keeps the field being typed in when another write changes the space', async () => {
    const { user, store, space, expectStored } = await openDetails();
    await user.type(getField('Floor area'), '90', SKIP_BLUR);
    await expectStored({ areaValue: 90 });
    await act(() => updateSpace(store, { id: space.id, changes: { areaValue: 7, hoursPerDay: 8 } }));
    await waitFor(() => expect(getField('Hours a day')).toHaveDisplayValue('8'));
    expect(getField('Floor area')).toHaveDisplayValue('90');
  });

  it('sets the voltage with a chip, and clears it with the same chip', async () => {
    const { user, expectStored } = await openDetails();
    await user.press(screen.getByRole('radio', { name: '277' }));
    await expectStored({ voltage: 277 });
    await user.press(screen.getByRole('radio', { name: '277', checked: true }));
    await expectStored({ voltage: null });
  });

  it('edits a custom voltage', async () => {
    const { user, expectStored } = await openDetails({ voltage: 24 });
    await user.paste(getField('Voltage, custom'), '600');
    await expectStored({ voltage: 600 });
  });

  it('replaces an unfinished entry with a pressed suggestion', async () => {
    const { user, store, floor, pressButtons } = await openDetails();
    await act(() => seedSpace(store, floor, { name: 'Lobby', sortOrder: 0, ceilingHeight: 9 }));
    await user.type(getField('Ceiling height'), 'x', SKIP_BLUR);
    await pressButtons('9 ft ceiling');
    await waitFor(() => expect(getField('Ceiling height')).toHaveDisplayValue('9'));
  });

  it('applies a previous measurement only when its suggestion is pressed', async () => {
    const { store, floor, pressButtons, expectStored } = await openDetails();
    await act(() => seedSpace(store, floor, { name: 'Lobby', sortOrder: 0, ceilingHeight: 9, colorTempK: 4100 }));
    await pressButtons('9 ft ceiling');
    await expectStored({ ceilingHeight: 9, colorTempK: null });
  });
});
