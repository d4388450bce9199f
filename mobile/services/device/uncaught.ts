/** Hands an error to whoever watches for uncaught ones, without closing the app. */
export function reportUncaught(error: unknown): void {
  ErrorUtils.getGlobalHandler()(error, false);
}
