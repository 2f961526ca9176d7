import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { corner, halo, layout, tint } from '@/theme/look';

interface Props {
  icon: IconName;
  size: number;
  passed?: boolean;
  /** It is the one to play now. */
  lit?: boolean;
  /** A ring for the way to its mark. It is passed in, to keep SVG out of Home's first load. */
  children?: ReactNode;
}

/** A step as a disc: solid gold when passed, ringed in cyan when next, and otherwise grey. */
export function Badge({
  icon,
  size,
  passed,
  lit,
  children,
}: Props): ReactElement {
  const box = { width: size, height: size };
  return (
    <View style={box} aria-hidden>
      <View
        style={[
          box,
          layout.centre,
          styles.disc,
          lit && styles.lit,
          passed && styles.passed,
          lit && (passed ? halo.gold : halo.action),
        ]}
      >
        <Icon
          name={icon}
          tone={passed ? 'ground' : lit ? 'action' : 'muted'}
          size={Math.round(size / 2)}
        />
      </View>
      {!passed && children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: tint.track,
    backgroundColor: tint.sunken,
  },
  lit: { borderColor: tint.action },
  passed: { borderColor: tint.gold, backgroundColor: tint.gold },
});
