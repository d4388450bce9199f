import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Platform, Text, TextInput } from 'react-native';
import { useFieldInView } from './field-in-view';
import { Sheet } from './Sheet';

const onIos = Platform.OS === 'ios';
const sheet = (name) => (
  <Sheet key={name} title="Choose" onClose={() => {}}>
    <Text>{name}</Text>
  </Sheet>
);

it('opens a sheet on iOS only when the one before it has gone', async () => {
  jest.useFakeTimers();
  await render(sheet('first'));
  await act(() => jest.advanceTimersByTime(0));
  expect(screen.queryByText('first')).not.toBeNull();

  await screen.rerender(sheet('second'));
  await act(() => jest.advanceTimersByTime(300));
  expect(screen.queryByText('second') === null).toBe(onIos);
  await act(() => jest.advanceTimersByTime(300));
  expect(screen.queryByText('second')).not.toBeNull();
  jest.useRealTimers();
});

it('scrolls on iOS to a field that the keyboard would cover, and to no other', async () => {
  const field = { measureLayout: (_content, tell) => tell(0, 600, 300, 88) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const scrollTo = jest.fn();
  const { result } = await renderHook(() =>
    useFieldInView({ current: { scrollTo } }, { current: {} }),
  );
  const { onLayout, onScroll } = result.current;

  onLayout?.({ nativeEvent: { layout: { height: 300 } } });
  onScroll?.({ nativeEvent: { contentOffset: { y: 500 } } });
  onLayout?.({ nativeEvent: { layout: { height: 300 } } });
  expect(scrollTo.mock.calls).toEqual(onIos ? [[{ y: 404 }]] : []);
});
