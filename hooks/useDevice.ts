import { useApp } from '@/hooks/useApp';
import { type Query, useQuery } from '@/hooks/useQuery';
import { logError } from '@/services/diagnostics/errorLog';
import type { DataManifest } from '@/utils/data/dataVersion';
import type { MapFiles } from '@/utils/map/style';

/** What the bundled data holds, and where it came from. */
export function useManifest(): DataManifest {
  return useApp().device.manifest;
}

export function useAppVersion(): string {
  return useApp().device.appVersion;
}

export function useRelaunch(): () => void {
  return useApp().device.relaunch;
}

/** Gives whether the link opened. */
export function useOpenUrl(): (url: string) => Promise<boolean> {
  const { openUrl } = useApp().device;
  return (url) =>
    openUrl(url).then(
      () => true,
      (error) => {
        logError('Opening a link', error);
        return false;
      },
    );
}

export function useMapFiles(): Query<MapFiles> {
  return useQuery(useApp().mapFiles);
}
