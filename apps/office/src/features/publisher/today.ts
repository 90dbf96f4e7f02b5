/** By the clock of the publisher's own computer. */
export function today(): string {
  const now = new Date();
  const midnight = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());

  return new Date(midnight).toISOString().slice(0, 10);
}
