/** Finds the translation keys that the app's source can request. */
import path from 'node:path';

import ts from 'typescript';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const KEY_PREFIX_PATTERN = /^[a-z]+\./;
const APP_CODE_PATTERN = /(?<=code: ')[a-z_]+/g;
const SERVER_CODE_PATTERN = /(?<=")[a-z_]+(?=")/g;

/**
 * Returns each string literal in `src/`, and each value that a dotted template literal can have.
 * Tests are excluded, as in tsconfig.json.
 */
export function collectUsedKeys(): Set<string> {
  const program = createAppProgram();
  const checker = program.getTypeChecker();
  const codes = listCodes(program.getRootFileNames());
  const usedKeys = new Set<string>();

  // A union of literals has known members. A plain `string` can be any code.
  function listValues(expression: ts.Expression): string[] {
    const type = checker.getTypeAtLocation(expression);
    return (type.isUnion() ? type.types : [type]).flatMap(member =>
      member.isStringLiteral() ? [member.value] : codes,
    );
  }

  function expandTemplate(template: ts.TemplateExpression): string[] {
    let keys = [template.head.text];
    for (const { expression, literal } of template.templateSpans) {
      const values = listValues(expression);
      keys = keys.flatMap(key =>
        values.map(value => key + value + literal.text),
      );
    }
    return keys;
  }

  function visitNode(node: ts.Node): void {
    if (ts.isStringLiteralLike(node)) {
      usedKeys.add(node.text);
    } else if (
      ts.isTemplateExpression(node) &&
      KEY_PREFIX_PATTERN.test(node.head.text)
    ) {
      expandTemplate(node).forEach(key => usedKeys.add(key));
    }
    ts.forEachChild(node, visitNode);
  }

  program
    .getRootFileNames()
    .flatMap(fileName => program.getSourceFile(fileName) ?? [])
    .forEach(visitNode);
  return usedKeys;
}

function createAppProgram(): ts.Program {
  const configPath = path.join(ROOT_DIRECTORY, 'tsconfig.json');
  const { config } = ts.readConfigFile(configPath, ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    ROOT_DIRECTORY,
  );
  return ts.createProgram(fileNames, options);
}

function findMatches(fileNames: readonly string[], pattern: RegExp): string[] {
  return fileNames.flatMap(
    fileName => ts.sys.readFile(fileName)?.match(pattern) ?? [],
  );
}

/** Returns the error, refusal, flag and message codes, which the API types as `string`. */
function listCodes(appFileNames: readonly string[]): string[] {
  const serverFileNames = ts.sys.readDirectory(
    path.join(ROOT_DIRECTORY, 'server/crewmark'),
    ['.py'],
    ['**/migrations'],
  );
  return [
    ...new Set([
      ...findMatches(appFileNames, APP_CODE_PATTERN),
      ...findMatches(serverFileNames, SERVER_CODE_PATTERN),
    ]),
  ];
}
