/** Carries word of a change in storage between the app's open tabs. */
export interface Tabs {
  tell(topic: string, detail?: unknown): void;
  /** Hears only what other tabs tell. Returns the way to stop. */
  listen(topic: string, listener: (detail: unknown) => void): () => void;
}

/** A phone runs one copy of the app, so there is nobody to tell. */
export const otherTabs: Tabs = {
  tell: () => undefined,
  listen: () => () => undefined,
};
