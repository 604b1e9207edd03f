import { DataError } from '../DataError.js';

/** Runs `command`, and turns a DataError into a message and exit code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof DataError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
