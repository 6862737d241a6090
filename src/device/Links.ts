export interface Links {
  canOpenUrl(url: string): Promise<boolean>;
  /** Hands the URL to another app. Rejects when none can open it. */
  openUrl(url: string): Promise<void>;
  openInAppBrowser(url: string): Promise<void>;
}
