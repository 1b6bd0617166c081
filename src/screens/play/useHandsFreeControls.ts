import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '../../contexts/ServicesContext';
import type { PageDirection } from './song/notesPaging';
import type { NotesPager } from './song/SongNotes';
import type { SessionActions } from './useSessionActions';

interface HandsFreeControls {
  /** For the notes that pedals page. */
  notesRef: RefObject<NotesPager | null>;
  handleSwipe(direction: PageDirection): void;
}

/** Connects swipes and pedals while `isEnabled`. */
export function useHandsFreeControls(
  isEnabled: boolean,
  actions: SessionActions,
  toggleMetronome: () => void,
): HandsFreeControls {
  const { pedals } = useServices();
  const notesRef = useRef<NotesPager>(null);
  const changeSong = useLatestCallback((direction: PageDirection) => {
    if (!isEnabled) {
      return;
    }
    if (direction === 'forward') {
      actions.showNextSong();
    } else {
      actions.showPreviousSong();
    }
  });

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

  return { notesRef, handleSwipe: changeSong };
}
