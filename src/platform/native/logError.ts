/** Omits the error's properties: an HTTP error holds the token and the body. */
export function logError(message: string, error?: unknown): void {
  console.error(
    error instanceof Error
      ? `${message}: ${error.name}: ${error.message}`
      : message,
  );
}
