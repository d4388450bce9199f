import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useToday } from '@/hooks/formats';
import { useWorkspace } from '@/hooks/workspace';
import { openingLists } from '@/services/sync/opening-lists';
import { whenIdle } from '@/utils/idle';

/** Reads the kept lists and draws the other tabs while the user is idle, so that a tap only shows them. */
export function useTabsDrawnAhead(navigation: BottomTabBarProps['navigation']): void {
  const { cache, downloader } = useWorkspace();
  // A first download goes first, and brings the lists.
  const isSettled = useStore(downloader.readiness, ({ phase }) => phase === 'ready');
  const today = useToday();
  useEffect(() => {
    if (!isSettled) return undefined;
    return whenIdle([
      ...openingLists(today).map((list) => () => cache.readAhead(list)),
      ...navigation.getState().routeNames.map((name) => () => {
        const { routes, index } = navigation.getState();
        const tab = routes.find((route) => route.name === name);
        // A tab that has params was opened, and preloading would drop them.
        if (tab && tab !== routes[index] && !tab.params) navigation.preload(name);
      }),
    ]);
  }, [cache, navigation, today, isSettled]);
}
