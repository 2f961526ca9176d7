export interface Range {
  min: number;
  max: number;
  step: number;
}

type RangeType = Range & { type: 'range' };
type ToggleType = { type: 'toggle' };
type ChoiceType<T> = { type: 'choice'; choices: readonly T[] };
type TextType = { type: 'text'; pattern: RegExp };

/** What values a setting takes, and which of them it starts with. */
export type Setting = (
  RangeType | ToggleType | ChoiceType<string | number> | TextType
) & { initial: unknown; nullable?: boolean; whenOn?: unknown };

/** The values of a table of settings, by their names. */
export type ValuesOf<Table extends Record<string, Setting>> = {
  [Name in keyof Table]:
    | Table[Name]['initial']
    | (Table[Name] extends { nullable: boolean } ? null : never);
};

export const range = (
  min: number,
  max: number,
  initial: number,
  step = 1,
): RangeType & { initial: number } => ({
  type: 'range',
  min,
  max,
  step,
  initial,
});

export const toggle = (
  initial: boolean,
): ToggleType & { initial: boolean } => ({ type: 'toggle', initial });

export const choice = <T extends string | number>(
  choices: readonly T[],
  initial: NoInfer<T>,
): ChoiceType<T> & { initial: T } => ({ type: 'choice', choices, initial });

export const text = <T extends string = string>(
  pattern: RegExp,
  initial: NoInfer<T>,
): TextType & { initial: T } => ({ type: 'text', pattern, initial });

/** A setting that is null until it is turned on, and then takes `whenOn`. */
export const offAtFirst = <S extends Setting>({
  initial,
  ...setting
}: S): Omit<S, 'initial'> & {
  initial: S['initial'] | null;
  nullable: true;
  whenOn: S['initial'];
} => ({ ...setting, initial: null, nullable: true, whenOn: initial });
