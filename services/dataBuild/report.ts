export type Log = (line: string) => void;

export function logCounts(log: Log, counts: Record<string, number>): void {
  for (const [what, count] of Object.entries(counts)) {
    log(`${count.toLocaleString('en').padStart(9)} ${what}`);
  }
}

/** Counts each list that is not empty, and names all that is in it. */
export function logLists(log: Log, lists: Record<string, string[]>): void {
  for (const [what, items] of Object.entries(lists)) {
    if (items.length > 0) logCounts(log, { [`${what}:`]: items.length });
    for (const item of items) log(`            ${item}`);
  }
}

export function labelOf({ nameEn, id }: { nameEn: string; id: string }): string {
  return `${nameEn} (${id})`;
}
