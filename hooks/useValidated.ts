import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { flattenError, ZodError, type ZodType } from 'zod';

interface Validated<Values> {
  busy: boolean;
  done: boolean;
  /** What a Field needs. Its error is the first rule that it broke. */
  field(name: keyof Values & string): TextInputProps & { error?: string };
  /** A failure of the action itself. */
  error: Error | null;
  submit(
    schema: ZodType<Values>,
    action: (values: Values) => Promise<void>,
  ): void;
}

/**
 * Checks a form by the schema that the server uses, and only then acts.
 * A field shows its `given` text until it is edited.
 */
export function useValidated<Values extends Record<string, string>>(
  given: Values,
): Validated<Values> {
  const [edits, setEdits] = useState<Partial<Values>>({});
  const typed = { ...given, ...edits };
  const { error, isPending, isSuccess, mutate } = useMutation({
    mutationFn: (task: () => Promise<void>) => task(),
    onSuccess: () => setEdits({}),
    // The task holds a password.
    gcTime: 0,
  });
  const fields: Record<string, string[] | undefined> | undefined =
    error instanceof ZodError ? flattenError(error).fieldErrors : undefined;
  return {
    busy: isPending,
    done: isSuccess,
    field: (name) => ({
      value: typed[name],
      onChangeText: (text) => setEdits((was) => ({ ...was, [name]: text })),
      error: fields?.[name]?.[0],
    }),
    error: fields ? null : error,
    submit(schema, action) {
      if (!isPending) mutate(async () => action(schema.parse(typed)));
    },
  };
}
