import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { corner, layout, space, tint } from '@/theme/look';

import { Choices, type ChoicesProps } from './Choices';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Words } from './Words';

interface Props<Value> extends Omit<
  ChoicesProps<Value | undefined>,
  'labelOf'
> {
  labelOf?: (option: Value) => string;
}

/** Picks one value, or Any, from a sheet. */
export function Filter<Value>({
  name,
  options,
  labelOf = String,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const textOf = (option: Value | undefined): string =>
    option === undefined ? t('common.any') : labelOf(option);
  return (
    <>
      <Tap
        aria-label={`${name}: ${textOf(value)}`}
        onPress={() => setOpen(true)}
        style={[layout.row, layout.grow, styles.filter]}
      >
        <View style={layout.grow}>
          <Words as="caption" tone="muted">
            {name}
          </Words>
          <Words as="strong">{textOf(value)}</Words>
        </View>
        <Icon name="chevron-down" size={16} />
      </Tap>
      {open && (
        <Sheet title={name} onClose={close}>
          <Choices
            name={name}
            options={[undefined, ...options]}
            labelOf={textOf}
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
