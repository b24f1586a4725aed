import type { ErrorReply } from "@futsal/core";

export class RequestError extends Error {
  override readonly name = "RequestError";
  readonly code: string;
  /** Missing where no answer came. */
  readonly status?: number;
  readonly fields?: Record<string, string>;

  constructor({ code, message, fields, status }: ErrorReply["error"] & { status?: number }) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields;
  }

  /** The server said no, so nothing happened. After any other error the outcome is not known yet. */
  get refused() {
    return this.status !== undefined && this.status < 500;
  }
}

export const isRefusal = (
  error: unknown,
  code?: string,
): error is RequestError & { refused: true } =>
  error instanceof RequestError && error.refused && (code === undefined || error.code === code);

export const errorMessage = (error: unknown) =>
  error instanceof RequestError ? error.message : "Something went wrong. Try again.";
