/** A fault in how the program was set up. Its message is one line that says what to mend. */
export class StartupError extends Error {}

/** Turns a failure into a `StartupError` that names the settings behind it. */
export function blame(settings: string): (cause: Error) => never {
  return (cause) => {
    throw new StartupError(`${cause.message}. Check ${settings}.`, { cause });
  };
}

/** Runs an entry point. A `StartupError` ends it with its one line and no stack trace. */
export function runProgram(program: () => Promise<void>): void {
  program().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}
