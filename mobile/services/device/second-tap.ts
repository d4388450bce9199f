/** A share sheet or a file picker that is already open rejects the second half of a double tap. */
export function isSecondTap(error: unknown): boolean {
  return /^ERR_(SHARING|PICKING)_IN_PROGRESS$/.test(String((error as { code?: unknown }).code));
}
