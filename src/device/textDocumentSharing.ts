import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

import type { SystemHandoffs } from '@/types/system';

const DIRECTORY_NAME = 'text-documents';

/**
 * Shares documents from the cache directory, which neither platform backs up. The receiving app
 * may read a document after the share sheet closes, so a share leaves its file.
 */
export function createTextDocumentSharer(
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>,
  sharing: Pick<typeof Sharing, 'shareAsync'>,
): Pick<SystemHandoffs, 'shareTextDocument' | 'deleteTextDocument'> {
  const directory = new fileSystem.Directory(fileSystem.Paths.cache, DIRECTORY_NAME);

  async function deleteTextDocument(): Promise<void> {
    if (directory.exists) directory.delete();
  }

  async function shareTextDocument(fileName: string, text: string): Promise<void> {
    await deleteTextDocument();
    directory.create();
    const file = new fileSystem.File(directory, fileName);
    file.create();
    file.write(text, { encoding: 'utf8' });
    await sharing.shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' });
  }

  return { shareTextDocument, deleteTextDocument };
}
