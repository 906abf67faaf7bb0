/** The `updatedAt` of an edit. It is later than the copy that was edited, even on a device with a slow clock. */
export function stampAfter(previous: string | null | undefined, now: number): string {
  return new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();
}
