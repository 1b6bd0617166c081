import { screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '../support/renderApp';
import { getControl, pressButtons, pressScores } from '../support/screenActions';

test('a session resumed days after a kill has the same figures on every screen', async () => {
  jest.setSystemTime(new Date('2027-03-10T18:00'));
  const { services } = await renderApp();
  await pressButtons(/^Friday Gig/, 'Start');
  await pressScores(5);
  screen.unmount();

  jest.setSystemTime(new Date('2027-03-22T18:00'));
  await launchApp(services);
  await pressButtons('Resume');
  await pressScores(2, 3);
  expect(screen.getByText('3.3')).toBeOnTheScreen();

  await pressButtons(
    'Done',
    'Friday Gig, 3 songs, confidence 3.3, 1 ready song overdue',
    'Progress',
  );
  expect(getControl('In order, 10 Mar, 3 played, 1 min, average 3.3')).toBeOnTheScreen();
});
