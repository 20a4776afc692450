import { File, Paths } from 'expo-file-system';

// Names are relative, because the app's folder moves when iOS updates the app.
const fileNamed = (name: string): File => new File(Paths.document, name);

export async function writeAppFile(name: string, bytes: Uint8Array): Promise<void> {
  // Written aside and then moved, so that a file under its real name is always whole.
  const partial = fileNamed(`${name}.partial`);
  partial.create({ intermediates: true, overwrite: true });
  partial.write(bytes);
  await partial.move(fileNamed(name), { overwrite: true });
}

export async function readAppFile(name: string): Promise<Uint8Array | null> {
  const file = fileNamed(name);
  return file.exists ? file.bytes() : null;
}

export async function appFileUri(name: string): Promise<string | null> {
  const file = fileNamed(name);
  return file.exists ? file.uri : null;
}

export async function removeAppFile(name: string): Promise<void> {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}

/** Reads what the camera or the picker handed over. */
export const readUri = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** The camera and the picker leave a copy in the cache, with its location still in it. */
export function releaseUri(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
