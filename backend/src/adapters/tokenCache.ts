/** Returns a getter that reuses a token for `lifetimeMs`. A failure is not cached. */
export function createTokenCache(
  lifetimeMs: number,
  createToken: () => Promise<string>,
): () => Promise<string> {
  let entry: {token: Promise<string>; expiryTime: number} | null = null;

  return () => {
    if (!entry || entry.expiryTime <= Date.now()) {
      entry = {
        expiryTime: Date.now() + lifetimeMs,
        token: createToken().catch((error: unknown) => {
          entry = null;
          throw error;
        }),
      };
    }
    return entry.token;
  };
}
