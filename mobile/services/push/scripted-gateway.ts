import type { PushGateway, PushHandler } from './gateway';

/** The local gateway: it plays its script to each listener, and registers nothing. */
export function createScriptedGateway(script: Parameters<PushHandler>[]): PushGateway {
  return {
    requestPermission: () => Promise.resolve(true),
    registerDevice: () => Promise.resolve(),
    onReceive(handler) {
      const timers = script.map((step) => setTimeout(() => handler(...step)));
      return () => timers.forEach(clearTimeout);
    },
  };
}
