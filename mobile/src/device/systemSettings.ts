export interface SystemSettings {
  /** Opens this app's page in the system's settings, where the user changes its permissions. */
  openAppSettings: () => void;
}
