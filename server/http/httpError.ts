import type * as z from 'zod';

/** A request turned down, in words fit to show its user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

/** For the rules to which a schema gives no words of its own. */
const nameTheField: z.core.$ZodErrorMap = ({ path = [] }) =>
  path.length > 0
    ? `The request's ${path.join('.')} is missing or not valid.`
    : 'The request must be a JSON object.';

export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input, { error: nameTheField });
  if (parsed.success) return parsed.data;
  throw new HttpError(400, parsed.error.issues[0]!.message);
}
