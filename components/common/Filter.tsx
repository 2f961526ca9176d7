import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SETTINGS } from '@/constants/settings';
import type { Range } from '@/constants/settingTypes';
import { upTo } from '@/core/numbers';
import { t } from '@/i18n';
import { corner, layout, space, tint } from '@/theme/look';

import { Choices, type ChoicesProps, type Option } from './Choices';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Words } from './Words';

export const optionsIn = (
  { min, max, step }: Range,
  label: (value: number) => string,
): Option<number>[] =>
  upTo((max - min) / step + 1)
    .map((i) => min + i * step)
    .map((value) => ({ value, label: label(value) }));

export const CALLER_OPTIONS = optionsIn(SETTINGS.callers, String);

/** Picks one value, or Any, from a sheet. */
export function Filter<Value>({
  name,
  options,
  value,
  onChange,
}: ChoicesProps<Value | undefined>): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const all = [{ value: undefined, label: t('common.any') }, ...options];
  const shown = all.find((option) => option.value === value)?.label;
  return (
    <>
      <Tap
        aria-label={`${name}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[layout.row, layout.grow, styles.filter]}
      >
        <View style={layout.grow}>
          <Words as="caption" tone="muted">
            {name}
          </Words>
          <Words as="strong">{shown}</Words>
        </View>
        <Icon name="chevron-down" size={16} />
      </Tap>
      {open && (
        <Sheet title={name} onClose={close}>
          <Choices
            name={name}
            options={all}
            value={value}
            onChange={(chosen) => {
              onChange(chosen);
              close();
            }}
          />
          <Pill label={t('common.close')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: {
    gap: 0,
    paddingHorizontal: space(2),
    paddingVertical: space(1),
    borderRadius: corner.small,
    backgroundColor: tint.hairline,
  },
});
