import { type DestinationStream, pino, stdTimeFunctions } from "pino";

/** Drivers and HTTP clients hang row values and request headers on their errors. */
function withoutAttachments(thrown: unknown) {
  if (!(thrown instanceof Error)) return { message: String(thrown) };
  const { name, message, stack, code } = thrown as NodeJS.ErrnoException;
  return { type: name, code, message, stack };
}

/** One JSON object a line, on standard output unless told otherwise. */
export const createLog = (level: string, destination?: DestinationStream) =>
  pino(
    { level, timestamp: stdTimeFunctions.isoTime, serializers: { err: withoutAttachments } },
    destination,
  );
