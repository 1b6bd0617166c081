import { type Context, useContext } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('Context value is null: the component is outside its provider');
  }
  return value;
}
