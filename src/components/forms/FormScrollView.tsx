import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import { ScrollView, type View } from 'react-native';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { PaddedColumn } from '../../theme/layout';

export const FIELD_MARGIN = 8;

/**
 * Receives the container of the focused field, or null when that field loses focus. `priorityEdge`
 * stays in view when the field is taller than the form.
 */
type SetFocusedField = (field: View | null, priorityEdge?: 'top' | 'bottom') => void;

const FocusedFieldContext = createContext<SetFocusedField | null>(null);
const FormHeightContext = createContext<number | null>(null);

/** Keeps the focused field, with its label and error, in view when the keyboard shrinks the form. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const priorityEdgeRef = useRef('top');
  const [formHeight, setFormHeight] = useState<number | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, top, _width, fieldHeight) => {
      const { offset, height } = viewportRef.current;
      const offsetShowingBottom = top + fieldHeight + FIELD_MARGIN - height;
      const offsetShowingTop = top - FIELD_MARGIN;
      const y =
        priorityEdgeRef.current === 'top'
          ? Math.min(Math.max(offset, offsetShowingBottom), offsetShowingTop)
          : Math.max(Math.min(offset, offsetShowingTop), offsetShowingBottom);
      if (height > 0 && y !== offset) {
        scrollViewRef.current?.scrollTo({ y, animated: false });
      }
    });
  }, []);

  const setFocusedField = useCallback<SetFocusedField>(
    (field, priorityEdge) => {
      focusedFieldRef.current = field;
      priorityEdgeRef.current = priorityEdge ?? 'top';
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        setFormHeight(viewportRef.current.height);
        scrollToFocusedField();
      }}
    >
      <PaddedColumn ref={contentRef} gap={16} collapsable={false} onLayout={scrollToFocusedField}>
        <FocusedFieldContext value={setFocusedField}>
          <FormHeightContext value={formHeight}>{children}</FormHeightContext>
        </FocusedFieldContext>
      </PaddedColumn>
    </ScrollView>
  );
}

export function useSetFocusedField(): SetFocusedField {
  return useRequiredContext(FocusedFieldContext);
}

/** Returns the height of the form's visible area, or null before the first layout. */
export function useFormHeight(): number | null {
  return useContext(FormHeightContext);
}
