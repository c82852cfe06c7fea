const TICK_MS = 10;
const SPOKEN_MS = 7000;

// react-native-web cannot announce, so the page gets a live region. It must exist before its text.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'log');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function tick(): void {
  if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(TICK_MS);
}

export function announce(text: string): void {
  // Each message is added, so that two at once are both spoken.
  const message = region.appendChild(document.createElement('p'));
  message.textContent = text;
  setTimeout(() => message.remove(), SPOKEN_MS);
}
