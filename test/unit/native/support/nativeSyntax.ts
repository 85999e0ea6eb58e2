import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import type { NativePlatform } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

const FUNCTION_COMPONENTS = ['Function', 'AsyncFunction'];
const PARAMETER_LIST_KINDS = ['lambda_function_type', 'lambda_parameters'];
const PARAMETER_KINDS = ['lambda_parameter', 'variable_declaration'];

function listNodes(node: SgNode): SgNode[] {
  return [node, ...node.children().flatMap(listNodes)];
}

/** Returns the nodes of the syntax tree in source order. */
function parseSource(platform: NativePlatform, source: string) {
  return listNodes(parse(platform === 'ios' ? 'swift' : 'kotlin', source).root());
}

function hasKind(node: SgNode, kinds: string[]) {
  return kinds.includes(String(node.kind()));
}

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty node. */
export function findSyntaxErrors(platform: NativePlatform, source: string) {
  return parseSource(platform, source)
    .filter((node) => node.kind() === 'ERROR' || node.text() === '')
    .map((node) => `line ${node.range().start.line + 1}: ${node.kind()}`);
}

/** Excludes a `Promise` parameter, which Expo supplies. */
function countArguments(closure: SgNode) {
  return closure
    .children()
    .filter((child) => hasKind(child, PARAMETER_LIST_KINDS))
    .flatMap(listNodes)
    .filter((node) => hasKind(node, PARAMETER_KINDS) && !/:\s*Promise$/.test(node.text())).length;
}

/** Maps the name of each `Function` and `AsyncFunction` definition to its argument count. */
export function readNativeFunctions(platform: NativePlatform, source: string) {
  const nodes = parseSource(platform, source);
  const entries = nodes.flatMap((node, index) => {
    if (node.kind() !== 'simple_identifier' || !FUNCTION_COMPONENTS.includes(node.text()))
      return [];
    const followingNodes = nodes.slice(index);
    const nameArgument = followingNodes.find((next) => next.kind() === 'value_argument')!;
    const closure = followingNodes.find((next) => next.kind() === 'lambda_literal')!;
    return [[JSON.parse(nameArgument.text()) as string, countArguments(closure)] as const];
  });
  return Object.fromEntries(entries);
}
