import type { SessionMode } from './session';

/** Sessions in these modes play every song of their setlist. */
export const WHOLE_SET_MODES: readonly SessionMode[] = ['inOrder', 'shuffle', 'hard', 'perform'];

/** Sessions in these modes follow the order of their setlist. */
export const SET_ORDER_MODES: readonly SessionMode[] = ['inOrder', 'retry', 'perform'];
