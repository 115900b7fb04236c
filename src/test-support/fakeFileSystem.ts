// An in-memory replacement for expo-file-system that throws where the library documents that it does.

/** Contents by URI. A directory's value is null. */
export const entries = new Map<string, Uint8Array | null>();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

export function resetFileSystem(): void {
  entries.clear();
  entries.set(Paths.cache, null).set(Paths.document, null);
}

export function listFileUris(): string[] {
  return [...entries.keys()].filter(uri => entries.get(uri));
}

class Entry {
  readonly uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts
      .map(part => (typeof part === 'string' ? part : part.uri))
      .join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return entries.has(this.uri);
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  assertExists(): void {
    if (!this.exists) {
      throw new Error(`uri=${this.uri} does not exist`);
    }
  }

  delete(): void {
    this.assertExists();
    [...entries.keys()]
      .filter(uri => `${uri}/`.startsWith(`${this.uri}/`))
      .forEach(uri => entries.delete(uri));
  }
}

export class File extends Entry {
  get size(): number {
    return entries.get(this.uri)?.length ?? 0;
  }

  write(bytes: Uint8Array): void {
    this.parentDirectory.assertExists();
    entries.set(this.uri, bytes);
  }

  async move(destination: File): Promise<void> {
    destination.write(entries.get(this.uri) ?? new Uint8Array());
    this.delete();
  }
}

export class Directory extends Entry {
  create({ idempotent = false, intermediates = false }): void {
    if (this.exists && !idempotent) {
      throw new Error(`uri=${this.uri} already exists`);
    }
    if (intermediates && !this.parentDirectory.exists) {
      this.parentDirectory.create({ intermediates });
    }
    this.parentDirectory.assertExists();
    entries.set(this.uri, null);
  }

  list(): File[] {
    this.assertExists();
    return listFileUris()
      .filter(uri => uri.startsWith(`${this.uri}/`))
      .map(uri => new File(uri));
  }
}
