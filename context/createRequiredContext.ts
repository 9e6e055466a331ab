import { createContext, use, type Context } from 'react';

/** Returns a Context and a hook that reads it, which throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} was read outside its provider`);
    return value;
  }
  return [context, useRequiredValue];
}
