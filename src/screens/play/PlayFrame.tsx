import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { ToastOverlay } from '../../components/layout/ToastOverlay';
import { Column, Row } from '../../theme/layout';
import type { PlayLayout } from './usePlayLayout';

interface PlayFrameProps {
  layout: PlayLayout;
  topBar: ReactNode;
  heading: ReactNode;
  hint: ReactNode;
  notes: ReactNode;
  upNext: ReactNode;
  scoreButtons: ReactNode;
  hintButton: ReactNode;
  metronomeButton: ReactNode;
  backButton: ReactNode;
  nextButton: ReactNode;
}

/** Arranges the parts of Play in one or two columns. */
export function PlayFrame({
  layout: { hasTwoColumns, isCompact, isTall },
  topBar,
  heading,
  hint,
  notes,
  upNext,
  scoreButtons,
  hintButton,
  metronomeButton,
  backButton,
  nextButton,
}: PlayFrameProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();

  // An absent tool leaves its slot empty, so that a habitual tap never hits another control.
  const hintSlot = <Slot $flex={isCompact ? 1 : 1.7}>{hintButton}</Slot>;
  const metronomeSlot = <Slot $flex={isCompact ? 1.7 : 1}>{metronomeButton}</Slot>;
  const isSingleButtonRow = isCompact && !hasTwoColumns;
  const toolRow = (hintButton || metronomeButton) && (
    <Row>
      {hintSlot}
      {metronomeSlot}
    </Row>
  );
  const stepRow = (
    <Row>
      <Slot $flex={1}>{backButton}</Slot>
      {isSingleButtonRow && hintSlot}
      {isSingleButtonRow && metronomeSlot}
      <Slot $flex={1}>{nextButton}</Slot>
    </Row>
  );

  const pageInsets = { paddingTop: top, paddingLeft: left, paddingRight: right };

  if (hasTwoColumns) {
    return (
      <Page style={pageInsets}>
        {topBar}
        <Columns style={{ marginBottom: bottom }}>
          <Pane>
            <Pane>
              {heading}
              {isTall && hint}
              {upNext}
              <ToastOverlay />
            </Pane>
            {toolRow}
          </Pane>
          <Pane>
            <Pane>
              {!isTall && hint}
              {notes}
            </Pane>
            {scoreButtons}
            {stepRow}
          </Pane>
        </Columns>
      </Page>
    );
  }
  return (
    <Page style={pageInsets}>
      {topBar}
      <SongPane>
        {heading}
        {hint}
        {notes}
        {upNext}
        <ToastOverlay />
      </SongPane>
      <ControlPanel $padding={isCompact ? 8 : 12} $bottomInset={bottom}>
        {!isSingleButtonRow && toolRow}
        {scoreButtons}
        {stepRow}
      </ControlPanel>
    </Page>
  );
}

const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.page};
`;

const Slot = styled.View<{ $flex: number }>`
  flex: ${({ $flex }) => $flex};
`;

const Columns = styled.View`
  flex: 1;
  flex-direction: row;
  gap: 16px;
  padding: 8px 16px;
`;

const Pane = styled(Column)`
  flex: 1;
`;

const SongPane = styled(Pane)`
  padding: 8px 16px;
`;

const ControlPanel = styled(Column)<{ $padding: number; $bottomInset: number }>`
  padding: ${({ $padding, $bottomInset }) => `${$padding}px 16px ${$padding + $bottomInset}px`};
  background-color: ${({ theme }) => theme.surface};
`;
