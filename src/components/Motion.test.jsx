import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { ReflowingItem } from './Motion';

beforeEach(() => jest.useFakeTimers());

async function pressAfterMove(delayMilliseconds) {
  const onPress = jest.fn();
  const buildItem = (index) => (
    <ReflowingItem index={index}>
      <Pressable role="button" onPress={onPress} />
    </ReflowingItem>
  );
  await render(buildItem(1));
  await screen.rerender(buildItem(0));
  await act(() => jest.advanceTimersByTime(delayMilliseconds));
  await userEvent.press(screen.getByRole('button'));
  return onPress;
}

it('ignores a press on an item that has just moved up', async () => {
  expect(await pressAfterMove(100)).not.toHaveBeenCalled();
});

it('accepts a press once the item has settled', async () => {
  expect(await pressAfterMove(500)).toHaveBeenCalledTimes(1);
});
