import type { Block } from '../../src/reading/document';

/** One block for each line: "# heading", "- list item", "cell | cell" or a paragraph. */
export function parseBlocks(text: string): Block[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map((line): Block => {
      if (line.includes('|')) {
        return {
          type: 'tableRow',
          cells: line.split('|').map(cell => cell.trim()),
        };
      }
      if (/^[#-] /.test(line)) {
        return {
          type: line[0] === '#' ? 'heading' : 'listItem',
          text: line.slice(2),
        };
      }
      return { type: 'paragraph', text: line };
    });
}
