/** A key is scoped to one user and is no secret, so it needs no cryptographic randomness. */
export function createIdempotencyKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
