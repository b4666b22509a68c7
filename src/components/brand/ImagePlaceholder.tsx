import { StyleSheet, View } from 'react-native';

import { palettes } from '../../theme';
import { Avatar } from './Avatar';
import { ZelligePattern } from './ZelligePattern';

const MIN_COVER_HEIGHT = 120;
const COVER = { tileSize: 52, starSize: 94 };
const THUMBNAIL_TILE_SIZE = 30;
const THUMBNAIL_STAR_RATIO = 0.74;

function selectPalette(id: string) {
  const candidates = Object.values(palettes);
  const characterSum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return candidates[characterSum % candidates.length] ?? palettes.terracotta;
}

export type ImagePlaceholderProps = {
  /** Selects the palette, so that one restaurant has the same colours on every screen. */
  id: string;
  name: string;
  height: number;
};

export function ImagePlaceholder({ id, name, height }: ImagePlaceholderProps) {
  const { background, pattern, foreground } = selectPalette(id);
  const { tileSize, starSize } =
    height >= MIN_COVER_HEIGHT
      ? COVER
      : { tileSize: THUMBNAIL_TILE_SIZE, starSize: height * THUMBNAIL_STAR_RATIO };
  return (
    <View style={[styles.placeholder, { height, backgroundColor: background }]}>
      <ZelligePattern color={pattern} tileSize={tileSize} />
      <Avatar name={name} size={starSize} fill={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
