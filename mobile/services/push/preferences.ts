import { pushPreferencesSchema, type PushPreferences } from '@genba/contract';
import type { ApiClient } from '@/services/api/client';

export const PUSH_PREFERENCES_PATH = '/me/push-preferences';

export function fetchPushPreferences(api: ApiClient): Promise<PushPreferences> {
  return api.get(PUSH_PREFERENCES_PATH, pushPreferencesSchema);
}
