import { dayAt, type Language } from '@genba/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import { createFormats, type Formats } from '@/utils/formats';
import { useAccount } from './workspace';

const clock = createStore(() => ({ days: new Map<string, string>() }));
const tick = (): void => clock.setState({ days: new Map() });

/** Keeps `useToday` right past midnight. Returns the function that stops it. */
export function watchDayChange(): () => void {
  const timer = setInterval(tick, 30_000);
  const foreground = AppState.addEventListener('change', tick);
  tick();
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The company's day, whatever the phone's time zone. */
export function useToday(): string {
  const { timeZone } = useAccount().company;
  return useStore(clock, ({ days }) => {
    if (!days.has(timeZone)) days.set(timeZone, dayAt(Date.now(), timeZone));
    return days.get(timeZone) as string;
  });
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
}

const formatsByKey = new Map<string, Formats>();

export function useFormats(): Formats {
  const [language, today, { timeZone }] = [useLanguage(), useToday(), useAccount().company];
  // Shared between rows: making a number format is slow on Hermes.
  return useMemo(() => {
    const key = [language, timeZone, today].join();
    if (!formatsByKey.has(key)) formatsByKey.set(key, createFormats(language, timeZone, today));
    return formatsByKey.get(key) as Formats;
  }, [language, timeZone, today]);
}
