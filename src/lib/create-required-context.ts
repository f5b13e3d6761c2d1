import { createContext, use } from 'react';

/** A context with no default value, and a hook that throws when its provider is missing. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) {
      throw new Error(`${contextName} has no provider above this component`);
    }
    return value;
  }

  return [Context, useRequiredContext] as const;
}
