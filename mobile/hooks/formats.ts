import { dayAt, type Account, type Language } from '@genba/contract';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { i18n } from '@/locales';
import { createFormats, type Formats } from '@/utils/formats';
import { useWorkspace } from './workspace';

const currentLanguage = (): Language => (i18n.language === 'ja' ? 'ja' : 'en');

/** Shared by all rows, for each time zone: making a number format is slow on Hermes. */
const calendars = new Map<string, { today: string; formats: Formats }>();
const changes = createStore(() => ({}));

function renewCalendars(): void {
  calendars.clear();
  changes.setState({});
}
i18n.on('languageChanged', renewCalendars);

/** Keeps `useToday` right past midnight. Returns the function that stops it. */
export function watchDayChange(account: StoreApi<Account>): () => void {
  function look(): void {
    if ([...calendars].some(([zone, { today }]) => dayAt(Date.now(), zone) !== today)) {
      renewCalendars();
    }
  }
  const timer = setInterval(look, 30_000);
  const foreground = AppState.addEventListener('change', look);
  const stopFollowing = account.subscribe(renewCalendars);
  look();
  return () => {
    clearInterval(timer);
    foreground.remove();
    stopFollowing();
  };
}

function useCalendar(): { today: string; formats: Formats } {
  const { account } = useWorkspace();
  return useSyncExternalStore(changes.subscribe, () => {
    const { timeZone } = account.getState().company;
    let calendar = calendars.get(timeZone);
    if (!calendar) {
      const today = dayAt(Date.now(), timeZone);
      calendar = { today, formats: createFormats(currentLanguage(), timeZone, today) };
      calendars.set(timeZone, calendar);
    }
    return calendar;
  });
}

/** The company's day, whatever the phone's time zone. */
export function useToday(): string {
  return useCalendar().today;
}

export function useFormats(): Formats {
  return useCalendar().formats;
}

export function useLanguage(): Language {
  return useSyncExternalStore(changes.subscribe, currentLanguage);
}
