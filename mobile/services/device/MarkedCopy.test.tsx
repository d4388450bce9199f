import { markPath } from '@genba/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, TurboModuleRegistry } from 'react-native';
import { compressImage } from './compress-image';
import { MarkedCopy } from './MarkedCopy';

jest.mock('./compress-image', () => ({ compressImage: jest.fn() }));

TurboModuleRegistry.getEnforcing('RNSVGSvgViewModule').toDataURL = (_view, _options, answer) =>
  answer('UE5H');

const mark = {
  tool: 'arrow',
  points: [
    [0.1, 0.1],
    [0.5, 0.5],
  ],
};
const photo = { width: 1200, height: 900, marks: [mark] };
const drawn = (type) => screen.container.queryAll((node) => node.type === type)[0];

test('the copy is taken once the photo has loaded, at its own pixels and with its marks', async () => {
  compressImage.mockResolvedValue({ uri: 'file:///marked.jpg' });
  const onMade = jest.fn();
  const onFailed = jest.fn();
  await render(
    <MarkedCopy uri="file:///plain.jpg" photo={photo} onMade={onMade} onFailed={onFailed} />,
  );
  expect(drawn('RNSVGPath').props.d).toBe(markPath(mark, photo));
  expect(drawn('RNSVGPath').parent.parent.props.bbWidth * PixelRatio.get()).toBe(1200);
  expect(compressImage).not.toHaveBeenCalled();

  await fireEvent(drawn('RNSVGImage'), 'load');
  expect(compressImage).toHaveBeenCalledWith('data:image/png;base64,UE5H');
  expect(onMade).toHaveBeenCalledWith('file:///marked.jpg');
});

test('a photo that never loads is a failure, not an endless wait', async () => {
  jest.useFakeTimers();
  const onFailed = jest.fn();
  await render(
    <MarkedCopy uri="file:///plain.jpg" onMade={jest.fn()} photo={photo} onFailed={onFailed} />,
  );
  await act(() => jest.advanceTimersByTime(20_000));
  expect(onFailed).toHaveBeenCalled();
  jest.useRealTimers();
});
