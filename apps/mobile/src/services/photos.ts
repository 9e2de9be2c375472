/** Photos of supplement labels. A kept photo is known by its file name. */
export interface Photos {
  remove(name: string): void;
  /** Removes every photo, kept or not. */
  clear(): void;
}
