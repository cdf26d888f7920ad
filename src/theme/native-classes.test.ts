import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { rules } from '../../node_modules/.cache/native-styles.json';

function isClassExpression(node) {
  return ts.isCallExpression(node)
    ? node.expression.getText() === 'clsx'
    : /(className|CLASS_NAME)$/i.test(node.name?.text ?? '');
}

function isComparison(node) {
  return (
    ts.isBinaryExpression(node) && /^[!=]==$/.test(node.operatorToken.getText())
  );
}

function listClasses(node, isInClassExpression = false) {
  if (ts.isStringLiteral(node)) {
    return isInClassExpression ? node.text.split(' ') : [];
  }
  const containsClasses =
    !isComparison(node) && (isInClassExpression || isClassExpression(node));
  return node
    .getChildren()
    .flatMap(child => listClasses(child, containsClasses));
}

const classNames = readdirSync('src', { recursive: true })
  .filter(name => name.endsWith('.tsx'))
  .map(name => `src/${name}`)
  .flatMap(path =>
    listClasses(
      ts.createSourceFile(
        path,
        readFileSync(path, 'utf8'),
        ts.ScriptTarget.Latest,
        true,
      ),
    ),
  );

it('finds the classes of the components', () => {
  expect(classNames).toEqual(
    expect.arrayContaining(['min-h-14', 'active:opacity-60']),
  );
});

it('uses only classes that compile to native styles', () => {
  const unsupportedNames = classNames.filter(
    name => rules[name] === undefined || rules[name].warnings !== undefined,
  );

  expect(unsupportedNames).toEqual([]);
});
