import type { View } from 'react-native';

import { UserFacingError } from '../domain/UserFacingError';
import type { Worksheet } from '../domain/Worksheet';
import { writeSpreadsheet, XLSX_MIME_TYPE } from '../files/writeSpreadsheet';
import type { CacheFile } from '../services/FileService';
import { yieldToEventLoop } from '../state/runInSlices';
import { useAction } from './useAction';
import { useServices } from './useServices';

interface SharedFile {
  /** Built from fixed text and dates only, never from what the owner typed. */
  readonly fileName: string;
  readonly mimeType: string;
  readonly writeContent: (file: CacheFile) => Promise<void> | void;
  readonly onPresented?: () => void;
}

interface Sharing {
  readonly isSharing: boolean;
  readonly shareText: (text: string) => void;
  readonly shareFile: (sharedFile: SharedFile) => void;
  readonly shareImage: (fileName: string, view: View | null, onPresented?: () => void) => void;
  readonly shareSpreadsheet: (
    fileName: string,
    createWorksheets: () => Worksheet[],
    onPresented?: () => void,
  ) => void;
}

export function useSharing(): Sharing {
  const { files, sharing } = useServices();
  const textAction = useAction('common.errors.shareFailed');
  const fileAction = useAction('common.errors.fileFailed');

  const shareFile: Sharing['shareFile'] = ({ fileName, mimeType, writeContent, onPresented }) =>
    fileAction.runAction(async () => {
      // Lets the loading state paint before a large file is built.
      await yieldToEventLoop();
      const file = files.createCacheFile(fileName);
      await writeContent(file);
      const result = await sharing.shareFile(file, mimeType);
      if (result === 'unavailable') {
        throw new UserFacingError('common.errors.sharingUnavailable', { fileName });
      }
      if (result === 'presented') onPresented?.();
    });

  return {
    isSharing: fileAction.isRunning,
    shareText: (text) => textAction.runAction(async () => void (await sharing.shareText(text))),
    shareFile,
    shareImage: (fileName, view, onPresented) => {
      if (view === null) return;
      const writeContent = async (file: CacheFile): Promise<void> =>
        file.appendContent(await sharing.captureImage(view));
      shareFile({ fileName, mimeType: 'image/png', writeContent, onPresented });
    },
    shareSpreadsheet: (fileName, createWorksheets, onPresented) =>
      shareFile({
        fileName,
        mimeType: XLSX_MIME_TYPE,
        writeContent: async (file) =>
          file.appendContent(await writeSpreadsheet(createWorksheets())),
        onPresented,
      }),
  };
}
