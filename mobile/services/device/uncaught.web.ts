export function reportUncaught(error: unknown): void {
  reportError(error);
}
