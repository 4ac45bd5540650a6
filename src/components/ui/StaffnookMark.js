// The product's mark: a person in an arch, drawn on a 64-unit grid.
import { StyleSheet, View } from 'react-native';

import { WHITE } from '../../rules/color';
import { DEFAULT_PRIMARY_COLOR } from '../../theme';

const GRID_SIZE = 64;

const SHAPES = [
  { name: 'arch', x: 16, y: 13, width: 32, height: 38, color: WHITE },
  {
    name: 'head',
    x: 26.5,
    y: 24.5,
    width: 11,
    height: 11,
    color: DEFAULT_PRIMARY_COLOR,
    isCircle: true,
  },
  { name: 'body', x: 23, y: 39, width: 18, height: 13, color: DEFAULT_PRIMARY_COLOR },
];

export const StaffnookMark = ({ size = GRID_SIZE }) => {
  const unit = size / GRID_SIZE;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: 18 * unit,
        backgroundColor: DEFAULT_PRIMARY_COLOR,
      }}
    >
      {SHAPES.map(({ name, x, y, width, height, color, isCircle }) => {
        const radius = (width / 2) * unit;
        return (
          <View
            key={name}
            style={[
              styles.shape,
              {
                left: x * unit,
                top: y * unit,
                width: width * unit,
                height: height * unit,
                backgroundColor: color,
              },
              isCircle
                ? { borderRadius: radius }
                : { borderTopLeftRadius: radius, borderTopRightRadius: radius },
            ]}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  shape: { position: 'absolute' },
});
