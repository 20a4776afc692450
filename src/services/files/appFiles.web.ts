import { createStore, del, get, set } from 'idb-keyval';

const files = createStore('files', 'files');
const uris = new Map<string, string>();

function forgetUri(name: string): void {
  URL.revokeObjectURL(uris.get(name) ?? '');
  uris.delete(name);
}

export async function writeAppFile(name: string, bytes: Uint8Array): Promise<void> {
  await set(name, new Blob([bytes as BlobPart], { type: 'image/jpeg' }), files);
  forgetUri(name);
}

export async function readAppFile(name: string): Promise<Uint8Array | null> {
  const blob = await get<Blob>(name, files);
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export async function appFileUri(name: string): Promise<string | null> {
  const blob = await get<Blob>(name, files);
  if (blob && !uris.has(name)) uris.set(name, URL.createObjectURL(blob));
  return uris.get(name) ?? null;
}

export async function removeAppFile(name: string): Promise<void> {
  await del(name, files);
  forgetUri(name);
}

export const readUri = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const releaseUri = (uri: string): void => URL.revokeObjectURL(uri);
