import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { tidyName } from '@/core/tape/name';
import { dayOf, type Tape } from '@/core/tape/tape';
import { readAgain, TOPICS } from '@/services/queryClient';
import { deviceRows } from '@/services/storage/device';
import { KeptTapes, type KeptTape } from '@/services/storage/keptTapes';

export const keptTapes = new KeptTapes(deviceRows, () =>
  readAgain(TOPICS.keptTapes),
);

const ALL = { queryKey: TOPICS.keptTapes, queryFn: () => keptTapes.all() };

export const useKeptTapes = (): KeptTape[] | undefined => useQuery(ALL).data;

/** Looks up the name that a tape was given. It is empty if there is none. */
export function useGivenNames(): (code: string) => string {
  // Each row of a long list may ask, so these do not read storage again.
  const { data } = useQuery({ ...ALL, staleTime: Infinity });
  return (code) => data?.find((kept) => kept.code === code)?.name ?? '';
}

/** Keeps a tape whose page is open, and returns its name. */
export function useKeptName({ code, daily }: Tape, linked?: string): string {
  const name = tidyName(linked);
  const day = daily?.day;
  useEffect(() => {
    // Today's tapes have a list of their own.
    if (day === dayOf(new Date())) return;
    // The tape plays all the same, and Home tells of storage's faults.
    keptTapes.keep(code, name).catch(() => undefined);
  }, [code, day, name]);
  return useGivenNames()(code) || name;
}
