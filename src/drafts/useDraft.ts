import { useReducer } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { z } from 'zod';

import { type DraftState, getFieldErrors, reduceDraft } from './draftReducer';

export interface Draft<Values, Fields> extends DraftState<Values> {
  isDirty: boolean;
  setField<Name extends keyof Values>(name: Name, value: Values[Name]): void;
  /** Returns the parsed fields, or sets `errors`, calls `onInvalid` and returns null. */
  validateFields(onInvalid: (firstInvalidName: keyof Values) => void): Fields | null;
  resetFields(): void;
}

/** Holds an editor's unsaved values. */
export function useDraft<Values extends object, Fields>(
  schema: z.ZodType<Fields, Values>,
  initialValues: Values,
): Draft<Values, Fields> {
  const [state, dispatch] = useReducer(reduceDraft<Values>, { values: initialValues, errors: {} });
  const fieldNames = Object.keys(initialValues) as (keyof Values)[];

  // These keep their identity, so that a keystroke does not re-render the buttons that call them.
  const resetFields = useLatestCallback(() => dispatch({ type: 'reset', values: initialValues }));
  const validateFields = useLatestCallback<Draft<Values, Fields>['validateFields']>(onInvalid => {
    const result = schema.safeParse(state.values, { reportInput: true });
    if (result.success) {
      return result.data;
    }
    const errors = getFieldErrors<Values>(result.error);
    dispatch({ type: 'setErrors', errors });
    onInvalid(fieldNames.find(name => errors[name])!);
    return null;
  });

  return {
    ...state,
    isDirty: fieldNames.some(name => state.values[name] !== initialValues[name]),
    setField: (name, value) => dispatch({ type: 'setField', name, value }),
    validateFields,
    resetFields,
  };
}
