export type Fields = Record<string, unknown>;

/** A field as tidy text, or null when it is blank. Some .dbf writers pad with NUL. */
export function textOf(value: unknown): string | null {
  const text = String(value ?? '')
    .normalize('NFC')
    .replace(/[\s\0]+/g, ' ')
    .replace(/^[ ,;]+|[ ,;]+$/g, '');
  return text || null;
}

/** The first of a field's Logainm ids. Zero and remarks such as "No entry" give null. */
export function logainmIdOf(value: unknown): string | null {
  return /^([1-9]\d*) ?([;,]|$)/.exec(textOf(value) ?? '')?.[1] ?? null;
}
