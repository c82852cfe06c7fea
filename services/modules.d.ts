declare module '@generated/townlands.json' {
  import type { DataManifest } from '@/utils/data/dataVersion';

  const manifest: DataManifest;
  export default manifest;
}

/** Metro turns any other generated file into a reference that expo-asset can load. */
declare module '@generated/*' {
  const asset: number;
  export default asset;
}

/** On the web, Metro gives a file's address. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
