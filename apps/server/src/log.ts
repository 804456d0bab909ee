import { type DestinationStream, destination, type Logger, pino } from 'pino';

export function createLog(level: string, stream: DestinationStream = standardOutput()): Logger {
  return pino({ level, base: null, formatters: { level: (name) => ({ level: name }) } }, stream);
}

function standardOutput(): DestinationStream {
  // Logs that go to a full disk are dropped, and the server carries on.
  return destination({ sync: true, maxLength: 2 ** 20 }).on('error', () => {});
}

/** An error without its message, which may quote what someone typed. */
export function describeError(error: unknown): { error: string; code?: string; stack?: string[] } {
  if (!(error instanceof Error)) return { error: typeof error };
  const trace = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return {
    error: error.name,
    code: (error as NodeJS.ErrnoException).code,
    stack: trace?.match(/(?<=^ +at ).+/gm)?.slice(0, 8),
  };
}
