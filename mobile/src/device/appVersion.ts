export interface AppVersion {
  /** The version in the store, such as `1.0.0`. */
  name: string;
  build: string;
}
