import { useMutation } from '@tanstack/react-query';
import { flattenError, ZodError, type ZodType } from 'zod';

interface Validated<Values> {
  busy: boolean;
  done: boolean;
  /** The first broken rule of each field. */
  fieldError(name: keyof Values & string): string | undefined;
  /** A failure of the action itself. */
  error: Error | null;
  submit(
    schema: ZodType<Values>,
    typed: Values,
    action: (values: Values) => Promise<void>,
  ): void;
}

/** Checks a form by the schema that the server uses, and only then acts. */
export function useValidated<Values>(): Validated<Values> {
  const { error, isPending, isSuccess, mutate } = useMutation({
    mutationFn: (task: () => Promise<void>) => task(),
    // The task holds a password.
    gcTime: 0,
  });
  const fields: Record<string, string[] | undefined> | undefined =
    error instanceof ZodError ? flattenError(error).fieldErrors : undefined;
  return {
    busy: isPending,
    done: isSuccess,
    fieldError: (name) => fields?.[name]?.[0],
    error: fields ? null : error,
    submit(schema, typed, action) {
      if (!isPending) mutate(async () => action(schema.parse(typed)));
    },
  };
}
