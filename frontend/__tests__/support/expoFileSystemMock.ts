import path from 'node:path';

export const contentsByUri = new Map<string, string>();

export const Paths = {
  document: 'file:///first/Documents',
  cache: 'file:///first/Caches',
};

const createdDirectories = new Set<string>();

export class File {
  uri: string;
  name: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
    this.name = path.basename(this.uri);
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  get size() {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return {create: () => createdDirectories.add(path.dirname(this.uri))};
  }

  async move(destination: File) {
    if (!createdDirectories.has(path.dirname(destination.uri))) {
      throw new Error(`The directory of uri=${destination.uri} does not exist`);
    }
    contentsByUri.set(destination.uri, contentsByUri.get(this.uri));
    this.delete();
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) {
      throw new Error(`File uri=${this.uri} does not exist`);
    }
  }
}
