/** The browser's own copy of the web app. */
export interface OfflineCopy {
  /**
   * A first visit downloads the townlands, saves the rest and is then ready. The copy is outdated
   * while an update waits, and unavailable where there is no service worker.
   */
  stage: 'downloading' | 'saving' | 'ready' | 'outdated' | 'failed' | 'unavailable';
  /** Of the townlands' download. */
  percent: number;
  /** The stage has changed, and the user has not yet put that aside. */
  isNews: boolean;
  /** The browser refused persistent storage. */
  mayBeCleared: boolean;
}
