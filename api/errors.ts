/** A refusal or failure with a stable `code`, from the server or the app's own rules. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    readonly details: { status?: number; retryAfterSeconds?: number } = {},
  ) {
    super(`Operation failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
