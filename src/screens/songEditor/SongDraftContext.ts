import { createContext } from 'react';

import type { Draft } from '../../drafts/useDraft';
import type { SongFields, SongInput } from '../../model/song';

/** A context instead of a prop, so that a keystroke does not re-render the screen's frame. */
export const SongDraftContext = createContext<Draft<SongInput, SongFields> | null>(null);
