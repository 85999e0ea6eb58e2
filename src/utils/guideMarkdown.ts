import { Lexer, type MarkedToken, type Tokens } from 'marked';

export type GuideSpan = { text: string; isBold: boolean };

export type GuideBlock =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; spans: GuideSpan[] }
  | { type: 'listItem'; marker: string; spans: GuideSpan[] }
  | { type: 'example'; query: string; description: string };

function parseSpans(markdown: string): GuideSpan[] {
  return (Lexer.lexInline(markdown) as MarkedToken[]).map((token) => ({
    text: 'text' in token ? token.text.replaceAll('\n', ' ') : '',
    isBold: token.type === 'strong' || token.type === 'codespan',
  }));
}

/** A list item that starts with a code span is a search example. */
function parseListItem(item: Tokens.ListItem, marker: string): GuideBlock {
  const [firstToken] = Lexer.lexInline(item.text) as MarkedToken[];
  if (firstToken.type === 'codespan') {
    const description = item.text.slice(firstToken.raw.length).trim();
    return { type: 'example', query: firstToken.text, description };
  }
  return { type: 'listItem', marker, spans: parseSpans(item.text) };
}

/** Parses a guide page. Its level-1 heading is omitted, because the screen shows the title. */
export function parseGuideMarkdown(markdown: string): GuideBlock[] {
  return (Lexer.lex(markdown) as MarkedToken[]).flatMap((token): GuideBlock[] => {
    switch (token.type) {
      case 'heading':
        return token.depth === 1 ? [] : [{ type: 'heading', text: token.text }];
      case 'paragraph':
        return [{ type: 'paragraph', spans: parseSpans(token.text) }];
      case 'list':
        return token.items.map((item, index) =>
          parseListItem(item, token.ordered ? `${index + 1}.` : '•'),
        );
      case 'space':
        return [];
      default:
        throw new Error(`Unsupported Markdown token type "${token.type}" in a guide page`);
    }
  });
}
