import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';
import { attempt } from 'es-toolkit';

import type { SystemHandoffs } from '@/types/system';

const DIRECTORY_NAME = 'text-documents';

/**
 * Shares documents from the cache directory, which neither platform backs up. The receiving app
 * may read a document after the share sheet closes, so it is deleted at the next share or launch.
 */
export function createTextDocumentSharer(
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>,
  sharing: Pick<typeof Sharing, 'shareAsync'>,
): SystemHandoffs['shareTextDocument'] {
  const directory = new fileSystem.Directory(fileSystem.Paths.cache, DIRECTORY_NAME);

  function deleteDocuments(): void {
    if (directory.exists) directory.delete();
  }

  // A failure must not prevent the launch. The next share deletes the directory again.
  attempt(deleteDocuments);

  return async (fileName, text) => {
    deleteDocuments();
    directory.create();
    const file = new fileSystem.File(directory, fileName);
    file.create();
    file.write(text, { encoding: 'utf8' });
    await sharing.shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' });
  };
}
