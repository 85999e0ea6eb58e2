import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { parseGuideMarkdown } from '@/utils/guideMarkdown';

const GUIDE_DIRECTORY = 'assets/guide';

test('a list item that starts with a code span is a search example', () => {
  expect(parseGuideMarkdown('- `"a&b"|c` Either one')).toEqual([
    { type: 'example', query: '"a&b"|c', description: 'Either one' },
  ]);
});

test('an ordered item keeps its number and bold spans', () => {
  expect(parseGuideMarkdown('1. Tap **Scan**')).toEqual([
    {
      type: 'listItem',
      marker: '1.',
      spans: [
        { text: 'Tap ', isBold: false },
        { text: 'Scan', isBold: true },
      ],
    },
  ]);
});

test.each(readdirSync(GUIDE_DIRECTORY))('%s leaves no Markdown syntax on screen', (fileName) => {
  const blocks = parseGuideMarkdown(readFileSync(`${GUIDE_DIRECTORY}/${fileName}`, 'utf8'));

  expect(blocks).not.toHaveLength(0);
  expect(JSON.stringify(blocks)).not.toMatch(/[*`#]|&\w+;/);
});
