import { act, render, screen } from '@testing-library/react-native';
import { PlainGround } from './PlainGround';

const camera = { lat: 35.7, lng: 139.6, zoom: 12 };
const fingersAt = (...xs) => ({
  nativeEvent: { touches: xs.map((pageX) => ({ pageX, pageY: 0 })) },
});

async function showGround() {
  const onMoved = jest.fn();
  const size = { width: 300, height: 400 };
  await render(<PlainGround camera={camera} size={size} onMoved={onMoved} markers={[]} />);
  return { onMoved, ground: () => screen.getByTestId('plain-ground').props };
}

it('leaves a finger that barely moves to the pin under it', async () => {
  const { ground } = await showGround();
  expect(ground().onStartShouldSetResponderCapture(fingersAt(0))).toBe(false);
  expect(ground().onMoveShouldSetResponderCapture(fingersAt(3))).toBe(false);
  expect(ground().onMoveShouldSetResponderCapture(fingersAt(20))).toBe(true);
});

it('zooms with a pinch, and stays put when one of the fingers lifts', async () => {
  const { ground, onMoved } = await showGround();
  ground().onStartShouldSetResponderCapture(fingersAt(-40, 40));
  await act(() => ground().onResponderMove(fingersAt(-80, 80)));
  await act(() => ground().onResponderMove(fingersAt(80)));
  await act(() => ground().onResponderRelease());
  expect(onMoved.mock.calls).toEqual([
    [{ lat: expect.closeTo(35.7, 6), lng: expect.closeTo(139.6, 6), zoom: 13 }],
  ]);
});
