interface Edited {
  updatedAt: string;
}

/** On a tie the stored copy stays, so a repeated request changes nothing. */
export function isLater(incoming: Edited, stored: Edited): boolean {
  return Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt);
}
