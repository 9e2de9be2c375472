/** Runs an entry point. A failure ends the process with its message, not a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describe(error));
    process.exit(1);
  }
}

function describe(error: unknown): string {
  if (error instanceof AggregateError)
    return error.errors.map(describe).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? describe(error.cause) : error.message;
}
