export type NetworkInfo = {
  readonly isOnline: () => boolean;
  /** A connection that costs nothing by the byte. Metered Wi-Fi is not one. */
  readonly isWifi: () => boolean;
  /** Asks the system again, whose own news of a change comes later than a failed request. Never rejects. */
  readonly refresh: () => Promise<void>;
  readonly watch: (onChange: () => void) => void;
};
