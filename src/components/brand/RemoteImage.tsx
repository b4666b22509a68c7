import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, durationsMs, opacities, radius } from '../../theme';
import { ImagePlaceholder, type ImagePlaceholderProps } from './ImagePlaceholder';

type RemoteImageProps = ImagePlaceholderProps & {
  /** An absolute URL. Without one, or if it fails to load, the placeholder shows. */
  uri: string | null | undefined;
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Decorative, because the name of what it shows is always written beside it. */
export function RemoteImage({ uri, id, name, height, isDimmed, style }: RemoteImageProps) {
  // A recycled list cell receives a new `uri`, so the failure is stored per URL.
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, isDimmed && styles.dimmed, { height }, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={uri}
          contentFit="cover"
          transition={durationsMs.fade}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ImagePlaceholder id={id} name={name} height={height} />
      )}
    </View>
  );
}

export function Thumbnail({
  size = 56,
  ...props
}: Omit<RemoteImageProps, 'height' | 'style'> & { size?: number }) {
  return <RemoteImage {...props} height={size} style={[styles.thumbnail, { width: size }]} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  dimmed: { opacity: opacities.unavailable },
  thumbnail: { borderRadius: radius.input },
});
