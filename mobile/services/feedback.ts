import { isFieldFault } from '@genba/contract';
import Toast from 'react-native-toast-message';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/locales';
import { failures } from '@/locales/failures';

function isKnownFailure(code: unknown): code is keyof typeof failures.en {
  return typeof code === 'string' && Object.hasOwn(failures.en, code);
}

/** Words an API error, a phone error or an outbox refusal for the user. */
export function describeFailure(failure: unknown): string {
  const { code, detail } = (failure ?? {}) as { code?: unknown; detail?: string };
  return isKnownFailure(code)
    ? i18n.t(`failures.${code}`)
    : (detail ?? i18n.t('failures.unexpected'));
}

/** Words a schema's message for a field. */
export function describeFault(message: string | undefined): string | undefined {
  if (message === undefined) return undefined;
  return i18n.t(
    isFieldFault(message) || message === 'not_an_address' ? `faults.${message}` : 'faults.invalid',
  );
}

export function showNotice(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: 2000 });
}

/** News from a teammate. A tap leads to it. */
export function showNews(text: string, open: () => void): void {
  const onPress = (): void => {
    Toast.hide();
    open();
  };
  Toast.show({ type: 'info', text1: text, visibilityTime: 6000, onPress });
}

export function showFailure(failure: unknown): void {
  const text1 = typeof failure === 'string' ? failure : describeFailure(failure);
  Toast.show({ type: 'error', text1, visibilityTime: 6000 });
}

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. */
  action: string;
  destructive?: boolean;
}

export const openQuestion = createStore<{
  current: (Question & { answer: (yes: boolean) => void }) | null;
}>(() => ({ current: null }));

/** Asks in a dialog of the app's own, since `Alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  openQuestion.getState().current?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      openQuestion.setState({ current: null });
      resolve(yes);
    };
    openQuestion.setState({ current: { ...question, answer } });
  });
}
