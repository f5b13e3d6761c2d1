/** Small device-wide values. Synchronous, so the first render already knows the account and the theme. */
export type KeyValueStorage = {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
};
