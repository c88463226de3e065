// An in-memory expo-file-system that throws where the native module does.

const CONTAINER_URI = "file:///var/mobile/Containers/Data/Application/APP/";

/** File contents by URI. */
export const fileContents = new Map();
const directoryUris = new Set();

export function resetFileSystem() {
  fileContents.clear();
  directoryUris.clear();
}

const joinUris = (parts) => parts.map((part) => part.uri ?? part).join("");
const getParentUri = (uri) => uri.replace(/[^/]+\/?$/, "");
const getBasename = (uri) => decodeURIComponent(uri).split("/").filter(Boolean).at(-1);

export class Directory {
  constructor(...parts) {
    this.uri = joinUris(parts).replace(/\/?$/, "/");
    this.name = getBasename(this.uri);
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (directoryUris.has(this.uri) && !idempotent) {
      throw new Error(`${this.uri} already exists`);
    }
    if (!directoryUris.has(getParentUri(this.uri)) && !intermediates) {
      throw new Error(`The parent of ${this.uri} does not exist`);
    }
    directoryUris.add(this.uri);
  }

  list() {
    return [...directoryUris]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new Directory(uri));
  }

  delete() {
    directoryUris.delete(this.uri);
    [...fileContents.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .forEach((uri) => fileContents.delete(uri));
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUris(parts);
  }

  get size() {
    return fileContents.get(this.uri)?.length ?? null;
  }

  async bytes() {
    if (!fileContents.has(this.uri)) {
      throw new Error(`Unable to read ${this.uri}`);
    }
    return fileContents.get(this.uri);
  }

  write(content, { encoding } = {}) {
    if (!directoryUris.has(getParentUri(this.uri))) {
      throw new Error(`The parent of ${this.uri} does not exist`);
    }
    fileContents.set(this.uri, Uint8Array.from(Buffer.from(content, encoding)));
  }

  delete() {
    if (!fileContents.delete(this.uri)) {
      throw new Error(`Unable to delete ${this.uri}`);
    }
  }
}

export const Paths = {
  cache: new Directory(CONTAINER_URI, "Library/Caches"),
  document: new Directory(CONTAINER_URI, "Documents"),
  basename: getBasename,
};
