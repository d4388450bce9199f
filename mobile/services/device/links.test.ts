import { Linking } from 'react-native';
import { holdLinks, takeOpeningLink } from './links';

function signIn(arriving) {
  const stop = holdLinks();
  if (arriving) Linking.addEventListener.mock.lastCall[1]({ url: arriving });
  stop();
  return takeOpeningLink();
}

test('a link waits for Sign-in, and the next user does not inherit the one that started the app', async () => {
  Linking.getInitialURL.mockResolvedValue('genba://app/renewals');
  expect(await signIn()).toBe('genba://app/renewals');
  expect(await signIn()).toBeNull();
  expect(await signIn('genba://app/outbox')).toBe('genba://app/outbox');
});
