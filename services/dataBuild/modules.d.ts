declare module 'fontnik' {
  export function range(
    options: { font: Buffer; start: number; end: number },
    callback: (error: Error | null, glyphs: Buffer) => void,
  ): void;
}

declare module 'vt-pbf' {
  export function fromGeojsonVt(
    layers: Record<string, object>,
    options: { version: number },
  ): Uint8Array;
}
