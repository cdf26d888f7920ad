import { runProgram } from './run-program';

it('names a program that is not installed', () => {
  expect(() => runProgram('saylight-absent-program', [])).toThrow(
    'Cannot start saylight-absent-program',
  );
});

it('reports the standard error of a program that fails', () => {
  const script = 'console.error("Invalid input"); process.exit(1)';

  expect(() => runProgram(process.execPath, ['-e', script])).toThrow(
    'failed: Invalid input',
  );
});
