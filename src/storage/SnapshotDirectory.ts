import type { ByteSource } from '../domain/ByteSource';

/** A private directory of text files that survives the loss of the key-value store. */
export interface SnapshotDirectory {
  listFileNames(): Promise<readonly string[]>;
  openFile(fileName: string): Promise<ByteSource>;
  /** Creates the file if it is missing. */
  appendToFile(fileName: string, text: string): void;
  /** Atomic. `newFileName` must not exist. */
  renameFile(fileName: string, newFileName: string): void;
  /** Does nothing when the file is missing. */
  removeFile(fileName: string): void;
}
