/** A UUID from Math.random, which both Node and Hermes provide. Not for secrets. */
export function createId(): string {
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
