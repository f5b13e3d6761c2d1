import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createAutoSaveEntry } from './auto-save-entry';

type AutoSaveOptions<Value> = {
  /** The stored value. */
  value: Value;
  formatValue: (value: Value) => string;
  /** Returns undefined for invalid text. */
  parseText: (text: string) => Value | undefined;
  onSave: (value: Value) => void;
};

type Draft = { text: string; isTyping: boolean };

/** Saves a field after a pause, on blur, on unmount and when the app leaves the foreground. */
export function useAutoSave<Value>({ value, formatValue, parseText, onSave }: AutoSaveOptions<Value>) {
  const [entry] = useState(createAutoSaveEntry<Value>);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [previousValue, setPreviousValue] = useState(value);

  // A finished draft is shown until the stored value changes. Invalid text stays, with its message, when that change is its own rollback.
  if (!isEqual(value, previousValue)) {
    setPreviousValue(value);
    if (draft !== null && !draft.isTyping && !entry.isRollback(value)) {
      setDraft(null);
    }
  }

  useEffect(() => {
    const subscription = AppState.addEventListener('change', entry.flush);
    return () => {
      subscription.remove();
      entry.flush();
    };
  }, [entry]);

  function changeText(text: string) {
    setDraft({ text, isTyping: true });
    entry.update({ storedValue: value, typedValue: parseText(text), onSave });
  }

  function finishEntry() {
    entry.finish(value);
    setDraft((current) => {
      if (current === null) {
        return null;
      }
      const typedValue = parseText(current.text);
      return { text: typedValue === undefined ? current.text : formatValue(typedValue), isTyping: false };
    });
  }

  return {
    text: draft?.text ?? formatValue(value),
    isInvalid: draft !== null && parseText(draft.text) === undefined,
    changeText,
    finishEntry,
    /** Saves `text` without the pause. */
    commitText(text: string) {
      changeText(text);
      finishEntry();
    },
    /** Ends the entry and shows the stored value. */
    resetText() {
      entry.finish(value);
      setDraft(null);
    },
  };
}
