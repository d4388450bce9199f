import { Linking } from 'react-native';

/** Android may never answer while it has no activity, and the screens wait for this. */
const PATIENCE_MS = 1000;

/** What to open instead of the link that started the app, where anything has been decided. */
let held: string | null | undefined;
let hasOpened = false;

/** While Sign-in shows, keeps the last link that arrives. Returns the function that stops it. */
export function holdLinks(): () => void {
  // The system reports the starting link for as long as the app runs, also to the next user.
  if (hasOpened) held = null;
  const subscription = Linking.addEventListener('url', ({ url }) => (held = url));
  return () => subscription.remove();
}

/** The link that the signed-in screens open at, if any. */
export function takeOpeningLink(): Promise<string | null> {
  const link = held;
  [held, hasOpened] = [undefined, true];
  if (link !== undefined) return Promise.resolve(link);
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS, null);
    Linking.getInitialURL()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
