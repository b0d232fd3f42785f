/** Lays out controls in columns of equal width. Large text halves `columnCount`. */
import { Children } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Wrap from './Wrap';

const LARGE_FONT_SCALE = 1.15;

export default function Grid({ columnCount, children }) {
  const { fontScale } = useWindowDimensions();
  const cellsPerRow = fontScale > LARGE_FONT_SCALE ? Math.ceil(columnCount / 2) : columnCount;
  // With the gaps, one more cell of this basis would exceed 100% and wrap.
  const cellStyle = { flexGrow: 1, flexBasis: `${100 / (cellsPerRow + 1)}%` };

  return (
    <Wrap>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cellStyle}>
          {child}
        </View>
      ))}
    </Wrap>
  );
}
