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
  notes: ReactNode;
  scoreButtons: ReactNode;
  hintButton: ReactNode;
  metronomeButton: ReactNode;
  backButton: ReactNode;
  nextButton: ReactNode;
}

/** Arranges the parts of Play in one or two columns. */
export function PlayFrame({
  layout: { hasTwoColumns, isCompact },
  topBar,
  heading,
  notes,
  scoreButtons,
  hintButton,
  metronomeButton,
  backButton,
  nextButton,
}: PlayFrameProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();

  const toolRow = (hintButton || metronomeButton) && (
    <Row>
      {hintButton}
      {metronomeButton}
    </Row>
  );
  const isSingleButtonRow = isCompact && !hasTwoColumns;
  const stepRow = (
    <Row>
      {backButton}
      {isSingleButtonRow && hintButton}
      {isSingleButtonRow && metronomeButton}
      {nextButton}
    </Row>
  );

  return (
    <Page style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {topBar}
      {hasTwoColumns ? (
        <Columns style={{ marginBottom: bottom }}>
          <Pane>
            <Pane>
              {heading}
              <ToastOverlay />
            </Pane>
            {toolRow}
          </Pane>
          <Pane>
            <Pane>{notes}</Pane>
            {scoreButtons}
            {stepRow}
          </Pane>
        </Columns>
      ) : (
        <>
          <SongPane>
            {heading}
            {notes}
            <ToastOverlay />
          </SongPane>
          <ControlPanel $padding={isCompact ? 8 : 12} $bottomInset={bottom}>
            {!isSingleButtonRow && toolRow}
            {scoreButtons}
            {stepRow}
          </ControlPanel>
        </>
      )}
    </Page>
  );
}

const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.page};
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
