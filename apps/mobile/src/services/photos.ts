export type PhotoSource = 'camera' | 'gallery';

/** A JPEG within the server's limits. It is temporary until it is kept. */
export interface Photo {
  uri: string;
  jpeg: Uint8Array<ArrayBuffer>;
}

/** Photos of supplement labels. A kept photo is known by its file name. */
export interface Photos {
  pick(source: PhotoSource): Promise<Photo | 'canceled' | 'denied'>;
  keep(photo: Photo): string;
  uriOf(name: string): string;
  remove(name: string): void;
  /** Removes every photo, kept or not. */
  clear(): void;
}
