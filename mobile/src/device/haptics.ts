export interface Haptics {
  playImpact: () => void;
}
