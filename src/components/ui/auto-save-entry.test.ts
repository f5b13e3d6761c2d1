import { AUTO_SAVE_DELAY_MS, createAutoSaveEntry } from './auto-save-entry';

function createField(initialValue: number | null) {
  const entry = createAutoSaveEntry<number | null>();
  const field = {
    entry,
    storedValue: initialValue,
    savedValues: [] as (number | null)[],
    typeValue(typedValue: number | null | undefined) {
      entry.update({ storedValue: field.storedValue, typedValue, onSave: field.saveValue });
    },
    saveValue(value: number | null) {
      field.storedValue = value;
      field.savedValues.push(value);
    },
  };
  return field;
}

describe('createAutoSaveEntry', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('saves only the last value, after a pause', () => {
    const field = createField(null);
    field.typeValue(9);
    field.typeValue(90);
    expect(field.savedValues).toEqual([]);
    jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS);
    expect(field.savedValues).toEqual([90]);
  });

  it.each([2600, null])('restores %j when the text turns invalid after a save', (initialValue) => {
    const field = createField(initialValue);
    field.typeValue(900);
    jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS);
    field.typeValue(undefined);
    field.entry.finish(field.storedValue);
    expect(field.savedValues).toEqual([900, initialValue]);
  });

  it('drops a pending value when the text turns invalid', () => {
    const field = createField(2600);
    field.typeValue(900);
    field.typeValue(undefined);
    jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS);
    expect(field.savedValues).toEqual([]);
  });

  it('restores the result of the previous entry, not an older value', () => {
    const field = createField(1);
    field.typeValue(2);
    field.entry.finish(field.storedValue);
    field.typeValue(3);
    jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS);
    field.typeValue(undefined);
    expect(field.storedValue).toBe(2);
  });

  it('keeps the typed value when a sync replaces it during the entry', () => {
    const field = createField(1);
    field.typeValue(2);
    jest.advanceTimersByTime(AUTO_SAVE_DELAY_MS);
    field.storedValue = 7;
    field.entry.finish(field.storedValue);
    expect(field.storedValue).toBe(2);
  });

  it('writes nothing when a field is left untouched', () => {
    const field = createField(1);
    field.entry.finish(field.storedValue);
    expect(field.savedValues).toEqual([]);
  });
});
