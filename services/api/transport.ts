import type { AxiosError, AxiosInstance, AxiosRequestConfig } from 'axios';
import type * as z from 'zod';

import { failureOf, Unreachable } from './failure';

export const TIMEOUT_MS = 10_000;

/** Sends a request, and rejects with an ErrorReply or as Unreachable. */
export type Transport = <T>(
  reply: z.ZodType<T>,
  request: AxiosRequestConfig,
) => Promise<T>;

export function transportTo(baseURL: string, timeout: number): Transport {
  let http: AxiosInstance | undefined;

  async function send(request: AxiosRequestConfig): Promise<unknown> {
    const { create } = await import('./httpLibrary');
    http ??= create({ baseURL, timeout });
    return (await http.request(request)).data;
  }

  return async (reply, request) => {
    const data = await send(request).catch((error: AxiosError) => {
      throw failureOf(error);
    });
    const parsed = reply.safeParse(data);
    if (!parsed.success) throw new Unreachable();
    return parsed.data;
  };
}
