import { debounce, isEqual } from 'es-toolkit';

export const AUTO_SAVE_DELAY_MS = 600;

type Keystroke<Value> = {
  storedValue: Value;
  /** Undefined when the typed text is invalid. */
  typedValue: Value | undefined;
  onSave: (value: Value) => void;
};

/**
 * Decides what an auto-saving field writes. An entry lasts from its first keystroke to `finish`.
 * Invalid text rolls back what the entry has saved, so typing 9000 hours does not leave 900 behind.
 */
export function createAutoSaveEntry<Value>() {
  let initialValue: Value | undefined;
  let lastKeystroke: Keystroke<Value> | null = null;
  let isInvalid = false;
  let hasSavedValue = false;

  const saveAfterDelay = debounce(({ typedValue, onSave }: Keystroke<Value>) => {
    if (typedValue !== undefined) {
      hasSavedValue = true;
      onSave(typedValue);
    }
  }, AUTO_SAVE_DELAY_MS);

  return {
    update(keystroke: Keystroke<Value>): void {
      if (lastKeystroke === null) {
        hasSavedValue = false;
        initialValue = keystroke.storedValue;
      }
      lastKeystroke = keystroke;
      isInvalid = keystroke.typedValue === undefined;
      saveAfterDelay(keystroke);
      if (isInvalid && hasSavedValue && initialValue !== undefined) {
        hasSavedValue = false;
        keystroke.onSave(initialValue);
      }
    },
    flush(): void {
      saveAfterDelay.flush();
    },
    finish(storedValue: Value): void {
      // A sync may have replaced a value that was saved during the entry. The typed value wins.
      if (lastKeystroke !== null && !isEqual(lastKeystroke.typedValue, storedValue)) {
        saveAfterDelay(lastKeystroke);
      }
      saveAfterDelay.flush();
      lastKeystroke = null;
    },
    isRollback: (value: Value): boolean => isInvalid && isEqual(value, initialValue),
  };
}
