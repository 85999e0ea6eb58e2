import { LibraryWriteError } from '@/services/library-writes/writeFailReasons';

import { encodeUtf8, includesBytes, startsWithBytes, type ByteSplice } from './bytes';
import type { ImageFormat } from './imageFormat';
import { JPEG_FORMAT } from './jpegFormat';
import { PNG_FORMAT } from './pngFormat';
import { addKeywordToPacket } from './xmpPacket';

const IMAGE_FORMATS = [JPEG_FORMAT, PNG_FORMAT];

/** The type of the first box of an MP4 file. */
const MP4_BOX_TYPE = encodeUtf8('ftyp');

function detectFormat(file: Uint8Array): ImageFormat {
  const format = IMAGE_FORMATS.find(({ signature }) => startsWithBytes(file, signature));
  if (!format) throw new LibraryWriteError('unsupportedFormat', 'File is neither JPEG nor PNG');
  return format;
}

/** Some cameras append media without declaring it in XMP. Other trailers are kept as they are. */
function assertTrailerHasNoMedia(trailer: Uint8Array): void {
  if (includesBytes(trailer, MP4_BOX_TYPE)) {
    throw new LibraryWriteError('motionVideo', 'File has an MP4 trailer');
  }
  if (IMAGE_FORMATS.some(({ signature }) => includesBytes(trailer, signature))) {
    throw new LibraryWriteError('secondImage', 'File has an image trailer');
  }
}

/**
 * Returns the splice that adds `label` to the XMP of `file`, or null if it is already there.
 * Throws a `LibraryWriteError` if the file cannot take a keyword without a risk of damage.
 */
export function createKeywordSplice(file: Uint8Array, label: string): ByteSplice | null {
  const format = detectFormat(file);
  const { packet, start, end, trailer } = format.locateXmp(file);
  const updatedPacket = addKeywordToPacket(packet, label);
  if (!updatedPacket) return null;
  assertTrailerHasNoMedia(trailer);
  return { start, end, replacement: format.wrapXmp(updatedPacket) };
}

/** True if `file` is a supported JPEG or PNG that is complete and has no trailer. */
export function endsAtImageEnd(file: Uint8Array): boolean {
  try {
    return detectFormat(file).locateXmp(file).trailer.length === 0;
  } catch {
    return false;
  }
}
