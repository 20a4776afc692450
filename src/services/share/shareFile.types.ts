export interface SharedFile {
  name: string;
  mimeType: string;
  contents: Uint8Array | string;
}
