import { createRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { SongInput } from '../../model/song';

export type InputRefs = Record<`${keyof SongInput}Ref`, RefObject<TextInput | null>>;

export function createInputRefs(): InputRefs {
  return {
    titleRef: createRef(),
    artistRef: createRef(),
    startChordRef: createRef(),
    keyRef: createRef(),
    bpmRef: createRef(),
    meterRef: createRef(),
    lengthSecondsRef: createRef(),
    hintRef: createRef(),
    notesRef: createRef(),
  };
}
