/** expo-file-system in memory. It refuses what the real one refuses. */
export const disk = new Map<string, Uint8Array | string>();

export const Paths = { document: { uri: 'file:///app/documents/' }, cache: { uri: 'file:///app/cache/' } };

export class File {
  uri: string;

  constructor(place: string | { uri: string }, name = '') {
    this.uri = (typeof place === 'string' ? place : place.uri) + name;
  }

  get exists(): boolean {
    return disk.has(this.uri);
  }

  create({ overwrite = false, intermediates = false } = {}): void {
    const inOwnFolder = Object.values(Paths).some(
      ({ uri }) => this.uri.startsWith(uri) && !this.uri.slice(uri.length).includes('/'),
    );
    if (!inOwnFolder && !intermediates) throw new Error('The parent directory does not exist');
    if (this.exists && !overwrite) throw new Error('The file already exists');
    disk.set(this.uri, new Uint8Array());
  }

  write(contents: Uint8Array | string): void {
    disk.set(this.uri, contents);
  }

  async bytes(): Promise<Uint8Array> {
    if (!this.exists) throw new Error('The file does not exist');
    return disk.get(this.uri) as Uint8Array;
  }

  async move(to: File, { overwrite = false } = {}): Promise<void> {
    if (to.exists && !overwrite) throw new Error('The destination already exists');
    disk.set(to.uri, await this.bytes());
    disk.delete(this.uri);
    this.uri = to.uri;
  }

  delete(): void {
    if (!disk.delete(this.uri)) throw new Error('The file does not exist');
  }
}

export class Directory {
  uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}${name}/`;
  }

  get exists(): boolean {
    return [...disk.keys()].some((uri) => uri.startsWith(this.uri));
  }

  delete(): void {
    if (!this.exists) throw new Error('The directory does not exist');
    for (const uri of [...disk.keys()]) if (uri.startsWith(this.uri)) disk.delete(uri);
  }
}
