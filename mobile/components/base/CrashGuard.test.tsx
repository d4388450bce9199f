import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { i18n } from '@/locales';
import { CrashGuard } from './CrashGuard';

it('reports a screen that fails to draw, and draws it again on Retry', async () => {
  const handler = jest.fn();
  global.ErrorUtils = { ...global.ErrorUtils, getGlobalHandler: () => handler };
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let failure = new Error('cannot draw');
  function Screen() {
    if (failure) throw failure;
    return <Text>drawn</Text>;
  }
  await render(
    <CrashGuard>
      <Screen />
    </CrashGuard>,
  );
  expect(handler).toHaveBeenCalledWith(failure, false);
  failure = null;
  await fireEvent.press(screen.getByText(i18n.t('common.retry')));
  expect(screen.getByText('drawn')).toBeTruthy();
});
