/** The first key of each two-key advisory lock. */
export const LOCK_NAMESPACES = {
  migration: 1,
  /** Each server process holds a shared lock on its process id. */
  process: 2,
  /**
   * Each server process holds a shared lock on the id of the key it encrypts
   * with.
   */
  encryptionKey: 3,
} as const;
