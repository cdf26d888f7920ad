import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

const BUILD_OUTPUT = /(^|\/)(build|Pods|\.cxx|\.gradle|node_modules)\//;

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** The source files under `directory` whose path matches `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(relativePath =>
      path.posix.join(directory, ...relativePath.split(path.sep)),
    )
    .filter(filePath => pattern.test(filePath) && !BUILD_OUTPUT.test(filePath));
}

export function findFilesContaining(
  filePaths: string[],
  pattern: RegExp,
): string[] {
  return filePaths.filter(filePath => pattern.test(readText(filePath)));
}

/** Attributes lose their namespace prefix. */
export function readAndroidXml(filePath: string) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => name === 'uses-permission',
  }).parse(readText(filePath));
}

function convertPlistNode(node) {
  const [[type, children]] = Object.entries(node);
  switch (type) {
    case 'dict':
      return Object.fromEntries(
        children.flatMap((child, index) =>
          'key' in child
            ? [[convertPlistNode(child), convertPlistNode(children[index + 1])]]
            : [],
        ),
      );
    case 'array':
      return children.map(convertPlistNode);
    case 'true':
    case 'false':
      return type === 'true';
    default:
      return children[0]?.['#text'] ?? '';
  }
}

export function readPlist(filePath: string) {
  const [document] = new XMLParser({
    preserveOrder: true,
    ignoreDeclaration: true,
    parseTagValue: false,
  }).parse(readText(filePath));
  return convertPlistNode(document.plist[0]);
}
