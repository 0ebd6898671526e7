export interface PickedDirectory {
  readonly uri: string;
  readonly name: string;
}

export interface DirectoryFile {
  readonly uri: string;
  appendText(text: string): void;
}

/** A directory outside the app, which an uninstall leaves alone. */
export interface BackupDirectoryService {
  /** Resolves to null when the owner cancels. The grant lasts across restarts. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** False once the directory is deleted, its card is removed or the grant is revoked. */
  isAccessible(directoryUri: string): boolean;
  /** Never replaces a file: the system numbers a name that is taken. */
  createFile(directoryUri: string, fileName: string): DirectoryFile;
  /** Does nothing when the file is missing. */
  removeFile(fileUri: string): void;
}
