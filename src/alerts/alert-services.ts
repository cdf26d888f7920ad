export interface Haptics {
  /** A short vibration in the foreground, for a word alert. */
  vibrateBriefly(): void;
}

export interface AlertServices {
  haptics: Haptics;
}
