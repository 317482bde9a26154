/** A paragraph or an intended line, before it is classified as a `Block`. */
export interface TextFragment {
  type: 'text';
  /** Normalized. May start with a bullet; tabs separate table cells. */
  text: string;
  /** "prominent" is text that is wholly bold, underlined or in larger type. */
  style: 'plain' | 'prominent' | 'heading' | 'listItem';
  /** False if it follows the previous fragment with no vertical space. */
  hasSpaceBefore: boolean;
}

export interface RowFragment {
  type: 'tableRow';
  cells: string[];
}

/** The output of every format's parser. */
export type Fragment = TextFragment | RowFragment;

export function createTextFragment(
  text: string,
  style: TextFragment['style'] = 'plain',
  hasSpaceBefore = true,
): TextFragment {
  return { type: 'text', text, style, hasSpaceBefore };
}

export function getFragmentText(fragment: Fragment): string {
  return fragment.type === 'text' ? fragment.text : fragment.cells.join('\t');
}

export function countCharacters(fragments: Fragment[]): number {
  return fragments.reduce(
    (count, fragment) => count + getFragmentText(fragment).length,
    0,
  );
}

export function isBetweenRows(fragments: Fragment[], index: number): boolean {
  return [fragments[index - 1], fragments[index + 1]].every(
    fragment => fragment && getFragmentText(fragment).includes('\t'),
  );
}
