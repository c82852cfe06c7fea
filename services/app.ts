import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Compass, createCompass } from '@/services/compass/compass';
import { createGuide, type Guide } from '@/services/compass/guide';
import { type Database, whenOpen } from '@/services/database/Database';
import { type DataFailure, dataFailureOf } from '@/services/database/dataFailure';
import { inKnownFormat } from '@/services/database/inKnownFormat';
import { logError, logged } from '@/services/diagnostics/errorLog';
import { createLocation, type LocationService } from '@/services/location/location';
import type { HeadingSensor, Pocket, PositionSensor, Stop } from '@/services/sensors/sensors';
import { readArea } from '@/services/townlands/areas';
import { createTownlands } from '@/services/townlands/townlands';
import { loadSettings, type SettingsService } from '@/services/userData/settings';
import { createUserData, type UserData, type UserFile } from '@/services/userData/userData';
import { createViewService, type ViewService } from '@/services/view/view';
import { createVisitLog, type VisitLog } from '@/services/visits/visitLog';
import { startVisitRecorder, type VisitRecorder } from '@/services/visits/visitRecorder';
import { createWalk, type Walk } from '@/services/walk/walk';
import type { DataManifest } from '@/utils/data/dataVersion';
import { watchCrossings } from '@/utils/location/crossings';
import type { SimulatedLocation } from '@/utils/location/position';
import type { MapFiles } from '@/utils/map/style';

/** All that the app takes from the machine it runs on. */
export interface Device {
  appVersion: string;
  /** The codes of the user's languages, the favourite first. */
  languages(): (string | null)[];
  manifest: DataManifest;
  openBundled(manifest: DataManifest): Promise<Database>;
  userFile: UserFile;
  positionSensor: PositionSensor;
  headingSensor: HeadingSensor;
  /** Null where there are no fixes with the screen off. */
  pocket: Pocket | null;
  /** This and the next call back with the present state, and then on each change. */
  watchForeground(listener: (isForeground: boolean) => void): Stop;
  watchOnline(listener: (isOnline: boolean) => void): Stop;
  openMapFiles(manifest: DataManifest): Promise<MapFiles>;
  openUrl(url: string): Promise<void>;
  newId(): string;
  relaunch(): void;
  tick(): void;
  keepAwake(): Stop;
  announce(text: string): void;
  now(): number;
}

export interface App {
  device: Device;
  bundled: Database;
  /** Set when the bundled database cannot be opened. */
  dataFailure: StoreApi<DataFailure | null>;
  userData: UserData;
  settings: SettingsService;
  location: LocationService;
  compass: Compass;
  guide: Guide;
  landView: ViewService;
  walk: Walk;
  visitLog: VisitLog;
  visitRecorder: VisitRecorder;
  /** Opens them on the first call. */
  mapFiles(): Promise<MapFiles>;
  /** The first moment at which the app asks for the phone's position. */
  finishTour(): void;
  /** Null goes back to the phone's own position, and asks for it if need be. */
  chooseLocation(location: SimulatedLocation | null): void;
  /** Stops the sensors, saves what has been seen and closes both databases. */
  stop(): Promise<void>;
}

/** Joins the services. The bundled database is checked while the first fix is awaited. */
export async function startApp(device: Device): Promise<App> {
  const dataFailure = createStore<DataFailure | null>(() => null);
  const opening = device.openBundled(device.manifest).then(inKnownFormat);
  const failure = opening.then(
    () => null,
    (error): DataFailure => {
      logError('Opening the townland data', error);
      return dataFailureOf(error);
    },
  );
  const bundled = whenOpen(opening);
  const userData = createUserData(device.userFile);
  const settings = await loadSettings(userData, device.languages);

  const townlands = createTownlands(bundled);
  const location = createLocation(townlands, device.positionSensor, device.now);
  const compass = createCompass(location.store, townlands, device.headingSensor, device.now);
  location.simulate(settings.store.getState().simulatedLocation ?? device.manifest.start);
  const visitLog = createVisitLog(userData);
  const visitRecorder = await startVisitRecorder(userData, settings.store, visitLog, device.newId);
  location.onFix(visitRecorder.take);
  const tick = (): void =>
    location.store.getState().isForeground ? device.tick() : device.pocket?.buzz();
  location.onFix(watchCrossings(tick));
  const guide = createGuide(location, settings, (id) => readArea(bundled, id), tick);
  const walk = createWalk({
    pocket: device.pocket,
    location,
    settings,
    followGps: () => chooseLocation(null).then(device.positionSensor.readAccess),
    saveVisits: visitRecorder.flush,
    now: device.now,
  });
  let mapFiles: MapFiles | undefined;

  const stopWatching = device.watchForeground((isForeground) => {
    location.setForeground(isForeground);
    if (!isForeground) void visitRecorder.flush();
  });

  // A permission given for one use has lapsed by the next launch.
  const stopAsking = location.store.subscribe(({ access }) => {
    if (access === null) return;
    stopAsking();
    if (access === 'unasked' && settings.store.getState().tourSeen) void location.requestAccess();
  });

  async function chooseLocation(simulatedLocation: SimulatedLocation | null): Promise<void> {
    stopAsking();
    void settings.change({ simulatedLocation });
    location.simulate(simulatedLocation);
    if (!simulatedLocation) await location.requestAccess();
  }

  function stopSensors(): void {
    stopWatching();
    location.setForeground(false);
  }
  void failure.then((kind) => {
    if (kind) stopSensors();
    dataFailure.setState(kind, true);
  });

  return {
    device,
    bundled,
    dataFailure,
    userData,
    settings,
    location,
    compass,
    guide,
    landView: createViewService(bundled, () => compass.store.getState().headingDeg ?? 0),
    walk,
    visitLog,
    visitRecorder,
    mapFiles: async () => (mapFiles ??= await device.openMapFiles(device.manifest)),
    finishTour() {
      stopAsking();
      void settings.change({ tourSeen: true });
      void location.requestAccess();
    },
    chooseLocation: (simulatedLocation) => void chooseLocation(simulatedLocation),
    async stop() {
      stopSensors();
      await walk.cutShort();
      await visitRecorder.flush();
      await userData.close();
      await bundled.closeAsync().catch(logged('Closing the townland data'));
    },
  };
}
