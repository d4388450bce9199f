import { pushPreferencesSchema, type PushPreferences } from '@genba/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useCached, type Loadable } from '@/hooks/data/cached';
import { useOnlineAction } from '@/hooks/data/online-action';
import { useWorkspace } from '@/hooks/workspace';
import { openPermissionSettings } from '@/services/device/other-apps';
import { tray } from '@/services/device/tray';
import { showFailure } from '@/services/feedback';
import { PUSH_PREFERENCES_PATH, pushPreferencesSource } from '@/services/push/preferences';

export function usePushPreferences(): Loadable<PushPreferences> & {
  save: (wanted: PushPreferences) => void;
  saving: boolean;
} {
  const { cache } = useWorkspace();
  const { run, busy } = useOnlineAction();
  const save = (wanted: PushPreferences): void =>
    void run(async ({ api }) => {
      const value = await api.send('put', PUSH_PREFERENCES_PATH, pushPreferencesSchema, wanted);
      await cache.keep([[pushPreferencesSource, { value, tick: cache.freshness.tick() }]]);
    });
  return { ...useCached(pushPreferencesSource), save, saving: busy };
}

/** Whether the phone displays pushes, and the way to let it. */
export function usePushPermission(): { allowed: boolean; allow: () => void } {
  const { t } = useTranslation();
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    const check = (): void => void tray.isAllowed().then(setAllowed, () => {});
    const foreground = AppState.addEventListener('change', check);
    check();
    return () => foreground.remove();
  }, []);

  async function allow(): Promise<void> {
    if (await tray.requestPermission()) setAllowed(true);
    else if (openPermissionSettings) openPermissionSettings();
    else showFailure(t('settings.allowInBrowser'));
  }
  return { allowed, allow: () => void allow().catch(showFailure) };
}
