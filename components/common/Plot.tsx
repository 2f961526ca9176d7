import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface Props {
  height: number;
  /** What the picture shows, for those who cannot see it. */
  description: string;
  children: (width: number) => ReactNode;
}

/** A drawing as wide as its place. */
export function Plot({ height, description, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height }}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} aria-hidden>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
