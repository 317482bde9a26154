import { getBlockText, type Block } from '../../src/reading/document';
import type { DraftRecord } from './runJob.mts';

const COLUMNS: Record<string, (draft: DraftRecord) => string> = {
  '': draft => (draft.checked ? '[x]' : '[ ]'),
  Date: draft => [draft.date, draft.endDate].filter(Boolean).join(' to '),
  Time: draft => draft.time ?? '',
  Kind: draft => draft.kind,
  Title: draft => draft.title,
  Children: draft => draft.children.join(', '),
  Amount: ({ amount, currency }) =>
    amount === null ? '' : `${amount.toFixed(2)} ${currency}`,
  Repeat: ({ repeat, repeatEndDate }) =>
    [...Object.keys(repeat ?? {}), repeatEndDate]
      .filter(Boolean)
      .join(' until '),
  Warnings: draft => draft.warnings.join(', '),
};

/** Omits the columns that are empty for every draft. */
export function formatDraftTable(drafts: DraftRecord[]): string {
  if (drafts.length === 0) {
    return 'No dates or tasks found';
  }
  const columns = Object.entries(COLUMNS)
    .filter(([, getCell]) => drafts.some(getCell))
    .map(([title, getCell]) => padCells([title, ...drafts.map(getCell)]));
  return Array.from({ length: drafts.length + 1 }, (_, rowIndex) =>
    columns
      .map(cells => cells[rowIndex])
      .join('  ')
      .trimEnd(),
  ).join('\n');
}

function padCells(cells: string[]): string[] {
  const width = Math.max(...cells.map(cell => cell.length));
  return cells.map(cell => cell.padEnd(width));
}

export function formatBlocks(blocks: Block[]): string {
  return blocks
    .map(block => `${block.type.padEnd(9)}  ${getBlockText(block)}`)
    .join('\n');
}
