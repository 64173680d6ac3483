/** A tinted rounded square that holds an icon or a drawing. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addOpacity } from '../../theme/colorMath';
import { usePalette } from '../../theme/PaletteContext';
import { Icon, type IconName } from '../ui/Icon';

interface IconTileProps {
  size: number;
  name?: IconName;
  children?: ReactNode;
}

export function IconTile({ size, name, children }: IconTileProps) {
  const palette = usePalette();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: addOpacity(palette.primary, 0.09),
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      {name ? <Icon name={name} size={size / 2} color="primary" /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
