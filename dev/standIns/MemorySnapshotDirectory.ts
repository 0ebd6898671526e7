import { strToU8 } from 'fflate';

import { createByteSource, type ByteSource } from '../../src/domain/ByteSource';
import type { SnapshotDirectory } from '../../src/storage/SnapshotDirectory';

export class MemorySnapshotDirectory implements SnapshotDirectory {
  constructor(readonly texts = new Map<string, string>()) {}

  async listFileNames(): Promise<string[]> {
    return [...this.texts.keys()];
  }

  async openFile(fileName: string): Promise<ByteSource> {
    return createByteSource(strToU8(this.requireText(fileName)));
  }

  appendToFile(fileName: string, text: string): void {
    this.texts.set(fileName, (this.texts.get(fileName) ?? '') + text);
  }

  renameFile(fileName: string, newFileName: string): void {
    if (this.texts.has(newFileName)) throw new Error(`File ${newFileName} already exists`);
    this.texts.set(newFileName, this.requireText(fileName));
    this.texts.delete(fileName);
  }

  removeFile(fileName: string): void {
    this.texts.delete(fileName);
  }

  private requireText(fileName: string): string {
    const text = this.texts.get(fileName);
    if (text === undefined) throw new Error(`File ${fileName} does not exist`);
    return text;
  }
}
