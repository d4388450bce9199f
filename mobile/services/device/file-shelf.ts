/**
 * One user's unsent photos and attachments. They are known by name only, because the app's folder moves on iOS.
 */
export interface FileShelf {
  /** Copies a file in from a temporary URI. */
  keep(name: string, sourceUri: string): Promise<void>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
  /** A URI to show or share it by, or null if it is gone. */
  uriOf(name: string): Promise<string | null>;
  /** The file as a part of a multipart form, or null if it is gone. */
  formPart(name: string): Promise<Blob | null>;
}
