import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { onTapAt } from './webProps';

interface Props {
  height: number;
  /** What the picture shows, for those who cannot see it. */
  description: string;
  /** A tap at a point of the drawing. Offer its action to keyboards in some other way. */
  onPress?: (x: number, y: number, width: number) => void;
  children: (width: number) => ReactNode;
}

/** A drawing as wide as its place. */
export function Plot({
  height,
  description,
  onPress,
  children,
}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height }}
      {...(onPress && onTapAt((x, y) => onPress(x, y, width)))}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} pointerEvents="none" aria-hidden>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
