/** Invalid input, as opposed to a bug. Commands print its message without a stack trace. */
export class DataError extends Error {
  name = 'DataError';
}
