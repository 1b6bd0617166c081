import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
// The entry point that Metro bundles. Jest would resolve the CommonJS build, which is not patched.
import DraggableFlatList from 'react-native-draggable-flatlist/src';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function firePanCallback(name, event = {}) {
  const [panDetector] = screen.UNSAFE_getAllByType(GestureDetector);
  await act(async () => {
    panDetector.props.gesture.handlers[name](event);
    await jest.advanceTimersByTimeAsync(100);
  });
}

test('a tap on a handle ends its drag after a swipe that dragged no row', async () => {
  const onDragEnd = jest.fn();
  render(
    <DraggableFlatList
      data={['First', 'Second']}
      keyExtractor={item => item}
      renderItem={({ item, drag }) => <Text onPressIn={drag}>{item}</Text>}
      onDragEnd={onDragEnd}
    />,
    { wrapper: GestureHandlerRootView },
  );
  await firePanCallback('onUpdate', { state: State.ACTIVE, translationY: 120 });
  await firePanCallback('onEnd', { state: State.END, translationY: 120 });

  await firePanCallback('onTouchesDown');
  fireEvent(screen.getByText('First'), 'pressIn');
  await firePanCallback('onTouchesUp');

  expect(onDragEnd.mock.calls).toMatchObject([[{ from: 0 }]]);
});
