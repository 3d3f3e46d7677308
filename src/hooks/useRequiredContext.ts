import {useContext, type Context} from 'react';

export default function useRequiredContext<Value>(
  context: Context<Value | null>,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A context was read outside of its provider');
  }
  return value;
}
