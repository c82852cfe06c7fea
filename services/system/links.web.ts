/** In a new tab, since expo-linking would leave the app. The site is not told where the visitor came from. */
export async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
