import type { ShareOutcome } from '@/services/share/shareText';

/** Most desktop browsers have no share sheet, and there the text is copied. */
export async function shareText(text: string): Promise<ShareOutcome> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    // The user closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
