/** Where a file stores its XMP. Without a packet, `start` equals `end`: the insertion offset. */
export type XmpLocation = {
  packet: Uint8Array | null;
  /** The byte range of the segment or chunk that holds the packet. */
  start: number;
  end: number;
  /** The bytes after the end of the image. */
  trailer: Uint8Array;
};

export interface ImageFormat {
  readonly signature: Uint8Array;
  /** Throws a `LibraryWriteError` if `file` is malformed or a change to its XMP could damage it. */
  locateXmp(file: Uint8Array): XmpLocation;
  /** Wraps `packet` in a segment or chunk. */
  wrapXmp(packet: Uint8Array): Uint8Array;
}
