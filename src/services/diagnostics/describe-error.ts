import { z } from 'zod';

/** Fixed phrases of SQLite and the file system, which report no error code. */
const KNOWN_CAUSES = [
  'disk is full',
  'No space left',
  'disk I/O error',
  'database is locked',
  'database disk image is malformed',
  'file is not a database',
  'constraint failed',
  'no such table',
  'no such column',
  'out of memory',
];

const optionalText = z.string().optional().catch(undefined);

const errorSchema = z
  .object({
    name: z
      .string()
      .regex(/^[A-Za-z]{0,40}(Error|Exception)$/)
      .optional()
      .catch(undefined),
    code: z
      .union([z.number(), z.string().regex(/^[\w.-]{1,60}$/)])
      .optional()
      .catch(undefined),
    message: optionalText,
    stack: optionalText,
  })
  .catch({});

/** Describes `error` without its message, which can quote a caption, a name or a file name. */
export function describeError(error: unknown): string {
  const { name, code, message = '', stack = '' } = errorSchema.parse(error);
  const cause = KNOWN_CAUSES.find(phrase => message.includes(phrase));
  // The bundle's line and column, which the release's source map resolves.
  const position = stack.includes(message)
    ? /^\s+at .*:(\d+:\d+)\)?$/m.exec(stack.replace(message, ''))?.[1]
    : undefined;
  return [name ?? typeof error, code, cause, position && `at ${position}`]
    .filter(part => part !== undefined)
    .join(', ');
}
