export interface NetworkStatus {
  /**
   * Calls `listener` with the current state, then on each change. An unknown
   * state counts as online. Returns the unsubscribe function.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
