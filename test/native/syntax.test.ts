import { expect, it } from 'vitest';
import { listNativeSourcePaths, parseSource } from './sourceTree';

/** Tree-sitter recovers from an error with an ERROR node or by inserting an empty token. */
function listSyntaxErrors(node) {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() !== 'ERROR' && !isMissingToken) return node.children().flatMap(listSyntaxErrors);
  return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text().slice(0, 60)}`];
}

it.each(listNativeSourcePaths())('%s has no syntax error', (path) => {
  expect(listSyntaxErrors(parseSource(path))).toEqual([]);
});

it.each([
  ['Invalid.swift', 'func run() { print(1 }'],
  ['Invalid.kt', 'fun run() { val = }'],
])('reports the syntax error in %s', (path, source) => {
  expect(listSyntaxErrors(parseSource(path, source))).not.toEqual([]);
});
