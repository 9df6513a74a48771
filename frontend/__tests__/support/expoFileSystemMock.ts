import path from 'node:path';

export const contentsByUri = new Map<string, string>();

export const Paths = {
  document: 'file:///first/Documents',
  cache: 'file:///first/Caches',
};

const createdDirectories = new Set<string>();

export class Directory {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return createdDirectories.has(this.uri);
  }

  create() {
    createdDirectories.add(this.uri);
  }

  delete() {
    createdDirectories.delete(this.uri);
    [...contentsByUri.keys()]
      .filter(uri => uri.startsWith(this.uri))
      .forEach(uri => contentsByUri.delete(uri));
  }
}

export class File {
  static downloadFileAsync = jest.fn(async (_url, file) =>
    file.write('downloaded'),
  );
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
    return new Directory(path.dirname(this.uri));
  }

  write(content: string) {
    if (!this.parentDirectory.exists) {
      throw new Error(`The directory of uri=${this.uri} does not exist`);
    }
    contentsByUri.set(this.uri, content);
  }

  async move(destination: File) {
    destination.write(contentsByUri.get(this.uri));
    this.delete();
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) {
      throw new Error(`File uri=${this.uri} does not exist`);
    }
  }
}
