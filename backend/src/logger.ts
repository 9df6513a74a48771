import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseError} from 'pg';
import {pino, type DestinationStream, type Logger} from 'pino';

type SerializedError = {
  type: string;
  message: string;
  stack?: string;
  cause?: SerializedError;
};

function getLoggableMessage(error: Error): string {
  // Both of these messages can quote query parameters, such as dream text.
  if (error instanceof DrizzleQueryError) {
    return `Query failed: ${error.query}`;
  }
  if (error instanceof DatabaseError) {
    return `SQLSTATE=${error.code} routine=${error.routine} constraint=${error.constraint}`;
  }
  return error.message;
}

/** Omits every other property: HTTP client errors hold bodies and API keys. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return {type: typeof error, message: 'Thrown value is not an Error'};
  }
  return {
    type: error.constructor.name,
    message: getLoggableMessage(error),
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
