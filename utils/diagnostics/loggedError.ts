import { messageOf } from '@/utils/general/errors';
import { joinParts } from '@/utils/general/format';

const KEPT = 30;
/** Also ends a chain of causes that loops. */
const DEEPEST_CAUSE = 5;

export interface LoggedError {
  doing: string;
  /** The error's message, then those of its causes. */
  messages: string[];
  lastAtMs: number;
  count: number;
}

/** Adds an error at the top. A repeat is counted, so that one fault cannot push out the others. */
export function withError(
  log: LoggedError[],
  doing: string,
  error: unknown,
  atMs: number,
): LoggedError[] {
  const messages = messagesOf(error, DEEPEST_CAUSE);
  const same = log.find((old) => old.doing === doing && String(old.messages) === String(messages));
  const latest = { doing, messages, lastAtMs: atMs, count: (same?.count ?? 0) + 1 };
  return [latest, ...log.filter((old) => old !== same)].slice(0, KEPT);
}

function messagesOf(error: unknown, depth: number): string[] {
  const { cause, code } = (error ?? {}) as { cause?: unknown; code?: unknown };
  const message = joinParts([code !== undefined && `code ${code}`, messageOf(error)], ': ');
  return [message, ...(cause && depth > 0 ? messagesOf(cause, depth - 1) : [])];
}
