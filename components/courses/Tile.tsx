import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Tap, type TapProps } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { useCramped } from '@/hooks/useWidth';
import { corner, layout, space, tint } from '@/theme/look';

/** The longest name fits this at the usual size of text. */
const LEAST_WIDTH = 68;

interface Props extends TapProps {
  icon: IconName;
  label: string;
  lit: boolean;
}

/** One of a row of choices, with its icon over its name. */
export function Tile({ icon, label, lit, ...rest }: Props): ReactElement {
  const flexBasis = LEAST_WIDTH * useWindowDimensions().fontScale;
  const cramped = useCramped();
  return (
    <Tap
      style={[layout.centre, styles.tile, lit && styles.lit, { flexBasis }]}
      {...rest}
    >
      {!cramped && <Icon name={icon} tone={lit ? 'action' : 'muted'} />}
      <Words as="small" tone={lit ? 'text' : 'secondary'} style={styles.label}>
        {label}
      </Words>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: space(1),
    paddingVertical: space(2),
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: tint.hairline,
    backgroundColor: tint.card,
  },
  lit: { borderColor: tint.action, backgroundColor: tint.actionWash },
  label: { fontWeight: '700' },
});
