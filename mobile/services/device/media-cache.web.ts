/** The server tells browsers to keep no media. */
export function clearMediaCache(): Promise<void> {
  return Promise.resolve();
}
