export function messageOf(error: unknown): string {
  return String((error as Error | null)?.message ?? error);
}
