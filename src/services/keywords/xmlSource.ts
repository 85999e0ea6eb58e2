import {
  DOMParser,
  onErrorStopParsing,
  type Document,
  type Element,
  type Node,
} from '@xmldom/xmldom';

/** Line breaks, and the byte order mark and NUL padding that some cameras put around a packet. */
const BLANKED_CHARACTERS = /[\r\n\0]|^\uFEFF/g;

/**
 * Parses `source` as one line of the same length, so that the column of a node gives its offset
 * in `source`. Throws a `ParseError` if the XML is malformed.
 */
export function parseXmlWithOffsets(source: string): Document {
  const parser = new DOMParser({
    locator: true,
    normalizeLineEndings: (text) => text.replace(BLANKED_CHARACTERS, ' '),
    onError: onErrorStopParsing,
  });
  return parser.parseFromString(source, 'text/xml');
}

function getStartOffset(node: Node): number {
  if (node.columnNumber === undefined) throw new Error(`${node.nodeName} has no columnNumber`);
  return node.columnNumber - 1;
}

/** Returns the first node in document order that starts after the end of `node`. */
function findFollowingNode(node: Node): Node | null {
  return node.nextSibling ?? (node.parentNode && findFollowingNode(node.parentNode));
}

/**
 * Inserts `markup` into `source` as the last child of `element`. Serializing the document instead
 * would rewrite the quotes, entities and whitespace of unrelated properties.
 */
export function appendMarkup(source: string, element: Element, markup: string): string {
  const followingNode = findFollowingNode(element);
  const searchEnd = followingNode ? getStartOffset(followingNode) - 1 : source.length;

  const endTagOffset = source.lastIndexOf(`</${element.tagName}`, searchEnd);
  if (endTagOffset > getStartOffset(element)) {
    return source.slice(0, endTagOffset) + markup + source.slice(endTagOffset);
  }
  const selfClosingOffset = source.lastIndexOf('/>', searchEnd);
  const remainder = source.slice(selfClosingOffset + '/>'.length);
  return `${source.slice(0, selfClosingOffset)}>${markup}</${element.tagName}>${remainder}`;
}
