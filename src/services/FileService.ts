import type { ByteSource } from '../domain/ByteSource';

export interface PickedFile {
  readonly name: string;
  /** Known without reading the file, so a file past a limit is refused quickly. */
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array>;
  openBytes(): Promise<ByteSource>;
}

export interface CacheFile {
  readonly name: string;
  readonly uri: string;
  appendContent(content: string | Uint8Array): void;
}

export interface FileService {
  /** Resolves to null when the owner cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to an empty list when the owner cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Creates an empty file in the cache, replacing one of the same name. */
  createCacheFile(fileName: string): CacheFile;
  /** Removes every file that the app created in its cache or that the picker copied there. */
  clearCache(): void;
}
