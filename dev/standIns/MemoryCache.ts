import type { CacheFile } from '../../src/services/FileService';

type FilePart = string | Uint8Array;

/** Stands in for the cache directory. A file's URI is its name. */
export class MemoryCache {
  readonly partsByName = new Map<string, FilePart[]>();

  readonly createCacheFile = (name: string): CacheFile => {
    const parts: FilePart[] = [];
    this.partsByName.set(name, parts);
    return { name, uri: name, appendContent: (content) => void parts.push(content) };
  };

  readonly clearCache = (): void => this.partsByName.clear();
}
