import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { listFiles, readText } from './support.mjs';

/** The parser represents a missing bracket as an empty leaf, not as an error. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findSyntaxErrors);
}

export function* checkSwiftSyntax() {
  registerDynamicLanguage({ swift });
  for (const path of listFiles('ios/*.swift')) {
    for (const node of findSyntaxErrors(
      parse('swift', readText(path)).root(),
    )) {
      yield `${path}:${node.range().start.line + 1}: syntax error`;
    }
  }
}
