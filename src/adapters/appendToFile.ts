import { FileMode, type File } from 'expo-file-system';

/**
 * Goes through a handle, which throws on a full disk. On iOS, `File.write` with `append` raises
 * an Objective-C exception instead.
 */
export function appendToFile(file: File, content: string | Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}
