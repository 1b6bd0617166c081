import { useFocusEffect } from '@react-navigation/native';
import { type Ref, type RefObject, useCallback, useImperativeHandle, useRef } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { PageDirection } from './song/notesPaging';
import type { NotesPager } from './song/SongNotes';
import type { SessionActions } from './useSessionActions';

export interface SwipeTarget {
  handleSwipe(direction: PageDirection): void;
}

/** Connects swipes and pedals while `isEnabled`. Returns the ref for the notes that pedals page. */
export function useHandsFreeControls(
  swipeRef: Ref<SwipeTarget>,
  isEnabled: boolean,
  actions: SessionActions,
  toggleMetronome: () => void,
): RefObject<NotesPager | null> {
  const { pedals } = useServices();
  const notesRef = useRef<NotesPager>(null);
  const changeSong = useCallback(
    (direction: PageDirection) =>
      direction === 'forward' ? actions.showNextSong() : actions.showPreviousSong(),
    [actions],
  );

  useImperativeHandle(
    swipeRef,
    () => ({
      handleSwipe(direction) {
        if (isEnabled) {
          changeSong(direction);
        }
      },
    }),
    [isEnabled, changeSong],
  );

  useFocusEffect(
    useCallback(() => {
      if (isEnabled) {
        return pedals.subscribe(command => {
          if (command === 'toggleMetronome') {
            toggleMetronome();
          } else if (!notesRef.current?.scrollByPage(command)) {
            changeSong(command);
          }
        });
      }
    }, [pedals, isEnabled, changeSong, toggleMetronome]),
  );

  return notesRef;
}
