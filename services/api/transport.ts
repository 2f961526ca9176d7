import type { AxiosError, AxiosRequestConfig } from 'axios';
import type * as z from 'zod';

import { failureOf, Unreachable } from './failure';

export const TIMEOUT_MS = 10_000;

/** Sends a request, and rejects with an ErrorReply or as Unreachable. */
export type Transport = <T>(
  reply: z.ZodType<T>,
  request: AxiosRequestConfig,
) => Promise<T>;

export const transportTo =
  (baseURL: string, timeout: number): Transport =>
  async (reply, request) => {
    const { data } = await import('./httpLibrary')
      .then(({ create }) => create({ baseURL, timeout }).request(request))
      .catch((error: AxiosError) => {
        throw failureOf(error);
      });
    const parsed = reply.safeParse(data);
    if (!parsed.success) throw new Unreachable();
    return parsed.data;
  };
