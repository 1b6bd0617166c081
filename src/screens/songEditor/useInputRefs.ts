import { useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { SongInput } from '../../model/song';

export type InputRefs = Record<keyof SongInput, RefObject<TextInput | null>>;

export function useInputRefs(): InputRefs {
  return {
    title: useRef(null),
    artist: useRef(null),
    startChord: useRef(null),
    key: useRef(null),
    bpm: useRef(null),
    hint: useRef(null),
    notes: useRef(null),
  };
}
