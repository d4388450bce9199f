/** A failure on the phone itself. Its code has a wording in the locales, as a server's refusal has. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    cause?: unknown,
  ) {
    super(code, { cause });
  }
}
