// Render and statement counts do not depend on the machine, so they can guard speed in CI.
import * as touchableModule from '../../src/components/controls/Touchable';
import * as stepTouchableModule from '../../src/screens/play/controls/StepTouchable';
import * as playLayoutModule from '../../src/screens/play/layout/playLayout';
import * as sessionViewModule from '../../src/screens/play/SessionView';
import { expectCurrentSong, resumeSession } from '../support/playActions';
import { pressButtons } from '../support/screenActions';

const SETLIST = {
  name: 'Friday Gig',
  songs: ['A', 'B', 'C', 'D'].map((title, index) => ({
    title: `Song ${title}`,
    key: title,
    bpm: 100 + index,
    hint: index % 2 === 0 ? 'A hint' : '',
    notes: `Notes of ${title}`,
  })),
};

const touchable = jest.spyOn(touchableModule, 'Touchable');
const stepTouchable = jest.spyOn(stepTouchableModule, 'StepTouchable');
const sessionView = jest.spyOn(sessionViewModule, 'SessionView');
const createPlayLayout = jest.spyOn(playLayoutModule, 'createPlayLayout');

test.each([
  ['inOrder', '4, Solid', ['BPM 102, Practice tempo'], 13],
  ['perform', 'Next', [], 10],
])(
  'a song change in mode %s does only the work for the new song',
  async (mode, buttonName, expectedControlNames, maxStatementCount) => {
    const { services } = await resumeSession(mode, SETLIST);
    await pressButtons(buttonName);
    [touchable, stepTouchable, sessionView, createPlayLayout].forEach(spy => spy.mockClear());
    const observeStatement = jest.fn(() => false);
    services.sqlDriver.failStatements(observeStatement);

    await pressButtons(buttonName);

    expectCurrentSong('Song C');
    expect(sessionView).toHaveBeenCalledTimes(1);
    expect(touchable.mock.calls.map(([props]) => props['aria-label'])).toEqual(
      expectedControlNames,
    );
    expect(stepTouchable).not.toHaveBeenCalled();
    expect(createPlayLayout).not.toHaveBeenCalled();
    expect(observeStatement.mock.calls.length).toBeLessThanOrEqual(maxStatementCount);
  },
);
