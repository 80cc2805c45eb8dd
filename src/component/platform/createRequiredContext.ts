import { type Context, createContext, useContext } from 'react';

/** Returns a context and a hook that throws if it is called outside the provider named `providerName`. */
export function createRequiredContext<Value>(providerName: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`The component must be rendered inside ${providerName}`);
    return value;
  }
  return [context, useRequiredContext];
}
