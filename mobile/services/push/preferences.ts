import { pushPreferencesSchema, type PushPreferences } from '@genba/contract';
import type { Source } from '@/services/cache/cache';

export const PUSH_PREFERENCES_PATH = '/me/push-preferences';

export const pushPreferencesSource: Source<PushPreferences> = {
  key: ['push-preferences'],
  topics: ['members'],
  fetch: (api) => api.get(PUSH_PREFERENCES_PATH, pushPreferencesSchema),
};
