/** Reads "क k ख kh" as { क: 'k', ख: 'kh' }. */
export function table(pairs: string): Record<string, string | undefined> {
  return Object.fromEntries(
    [...pairs.matchAll(/(\S+)\s+(\S+)/g)].map(([, letter, roman]) => [letter, roman]),
  );
}
