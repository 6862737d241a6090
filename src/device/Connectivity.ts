export interface Connectivity {
  /** Reports the current state and each change. Returns a function that removes the listener. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}
