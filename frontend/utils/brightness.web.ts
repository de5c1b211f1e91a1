/** A page cannot change the brightness. */
export async function brighten(): Promise<() => Promise<void>> {
  return async () => undefined;
}
