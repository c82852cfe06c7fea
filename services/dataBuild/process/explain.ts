import { inspect } from 'node:util';

import { BuildError } from '@/services/dataBuild/BuildError';

export const OUT_OF_MEMORY =
  'There is too little memory. The island needs about 2.5 GB, and 4 GB with official outlines. Close other programs, or set NODE_OPTIONS=--max-old-space-size=4096.';
/** How V8, C++ and SQLite each say so. */
export const NO_MEMORY_TEXT = /out of memory|allocation failed|failed to allocate|bad_alloc/i;
const NO_ROOM_CODE = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_WRITE)$/;

/** One message for a failure that the user can act on, and the stack for any other. */
export function explain(error: unknown): string {
  // The machine's limits come first, since a reader that meets one blames its file.
  for (let each = error; each instanceof Error; each = each.cause) {
    const { code = '', message } = each as NodeJS.ErrnoException;
    if (NO_ROOM_CODE.test(code)) {
      return `The disk is full, or takes no more (${message}). Free about 1 GB and try again.`;
    }
    if (code === 'ENOMEM' || NO_MEMORY_TEXT.test(message)) return OUT_OF_MEMORY;
  }
  const { syscall, code, message } = Object(error) as NodeJS.ErrnoException;
  const isExplained = error instanceof BuildError || syscall || /^ERR_PARSE_ARGS/.test(code ?? '');
  return isExplained ? message : inspect(error);
}
