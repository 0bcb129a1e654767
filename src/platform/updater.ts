export type Updater = {
  /** The version of the running UI bundle. */
  currentVersion: string;
};
