import type {
  BackupDirectoryService,
  DirectoryFile,
  PickedDirectory,
} from '../../src/services/BackupDirectoryService';

/** Stands in for Android's directory picker and the directory that it returns. */
export class MemoryBackupDirectory implements BackupDirectoryService {
  isRevoked = false;
  isFull = false;

  constructor(readonly texts = new Map<string, string>()) {}

  async pickDirectory(): Promise<PickedDirectory | null> {
    this.isRevoked = false;
    return { uri: 'Documents', name: 'Documents' };
  }

  isAccessible(): boolean {
    return !this.isRevoked;
  }

  createFile(_directoryUri: string, fileName: string): DirectoryFile {
    let uri = fileName;
    for (let number = 1; this.texts.has(uri); number++) {
      uri = fileName.replace('.json', ` (${number}).json`);
    }
    this.texts.set(uri, '');
    const appendText = (text: string): void => {
      if (this.isFull) throw new Error(`Write to ${uri} rejected because isFull is true`);
      this.texts.set(uri, this.texts.get(uri) + text);
    };
    return { uri, appendText };
  }

  removeFile(fileUri: string): void {
    this.texts.delete(fileUri);
  }
}
