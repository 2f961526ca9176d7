import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Words } from './Words';

interface Props extends Pick<ViewProps, 'style'> {
  label: string;
  detail: string;
}

/** The label of a card, with a line of detail under it. */
export function CardLabel({ label, detail, style }: Props): ReactElement {
  return (
    <View style={style}>
      <Words as="label" tone="secondary">
        {label}
      </Words>
      <Words as="small" tone="muted">
        {detail}
      </Words>
    </View>
  );
}
