import type { StackRoutes } from '@/hooks/routes';

export type TapeLink = StackRoutes['Tape'];

/** The way to a tape's page. Without a name, it leaves the kept one alone. */
export const tapeLink = (code: string, name: string): TapeLink =>
  name ? { code, name } : { code };
