declare module 'magvar' {
  export function magvar(lat: number, lon: number, altitudeKm: number, when: Date): number;
}

declare module 'open-location-code' {
  export class OpenLocationCode {
    isFull(code: string): boolean;
    isShort(code: string): boolean;
    decode(code: string): { latitudeCenter: number; longitudeCenter: number };
  }
}
