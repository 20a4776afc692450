/** A picture that the camera or the library has handed over. */
export interface Capture {
  uri: string;
  /** EXIF's DateTimeOriginal. */
  exifTime?: unknown;
}
