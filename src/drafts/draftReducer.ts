import type { z } from 'zod';

import { countCodePoints, type FieldErrorCode } from '../model/text';

export interface FieldError {
  code: FieldErrorCode;
  /** In code points, as is `maxLength`. */
  length?: number;
  maxLength?: number;
}

export type FieldErrors<Values> = Partial<Record<keyof Values, FieldError>>;

export interface DraftState<Values> {
  values: Values;
  errors: FieldErrors<Values>;
}

export type DraftAction<Values> =
  | { type: 'setField'; name: keyof Values; value: Values[keyof Values] }
  | { type: 'setErrors'; errors: FieldErrors<Values> }
  | { type: 'reset'; values: Values };

export function reduceDraft<Values>(
  state: DraftState<Values>,
  action: DraftAction<Values>,
): DraftState<Values> {
  switch (action.type) {
    case 'setField':
      return {
        values: { ...state.values, [action.name]: action.value },
        errors: { ...state.errors, [action.name]: undefined },
      };
    case 'setErrors':
      return { ...state, errors: action.errors };
    case 'reset':
      return { values: action.values, errors: {} };
  }
}

/** `error` must come from a parse with `reportInput`. */
export function getFieldErrors<Values>(error: z.ZodError): FieldErrors<Values> {
  const errors: FieldErrors<Values> = {};
  for (const issue of error.issues) {
    errors[issue.path[0] as keyof Values] = {
      code: issue.message as FieldErrorCode,
      length: typeof issue.input === 'string' ? countCodePoints(issue.input) : undefined,
      maxLength: issue.code === 'custom' ? issue.params?.maxLength : undefined,
    };
  }
  return errors;
}
