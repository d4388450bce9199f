import type { Language } from '@genba/contract';
import { createStore } from 'zustand/vanilla';
import { workStorage } from '@/services/device/storage';

const KEY = 'preferences';

/** What belongs to the phone, whoever is signed in. */
export interface Preferences {
  /** Null follows the phone. */
  language: Language | null;
  companyCode: string;
  serverUrl: string;
}

export const preferences = createStore<Preferences>(() => ({
  language: null,
  companyCode: '',
  serverUrl: '',
}));

export async function loadPreferences(): Promise<void> {
  const [stored] = await workStorage.getMany([KEY]);
  if (stored) preferences.setState(JSON.parse(stored) as Partial<Preferences>);
}

export function savePreferences(change: Partial<Preferences>): Promise<void> {
  preferences.setState(change);
  return workStorage.setMany([[KEY, JSON.stringify(preferences.getState())]]);
}
