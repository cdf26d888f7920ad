/** Runs the body of a command-line tool. A failure prints its message and sets exit code 1. */
export function runCommand(executeCommand: () => Promise<void>): void {
  executeCommand().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
