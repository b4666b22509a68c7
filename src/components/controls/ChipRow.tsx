import { Children, type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useDirection } from '../../i18n';
import { spacing } from '../../theme';

type ChipRowProps = {
  children: ReactNode;
  /** The chip that the row scrolls to. */
  centeredIndex?: number;
};

/** Any number of chips on one scrolling line, with the screen margin at both ends. */
export function ChipRow({ children, centeredIndex = 0 }: ChipRowProps) {
  const direction = useDirection();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolled = useRef(false);
  const [rowWidth, setRowWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Record<number, number>>({});
  const chipCenter = chipCenters[centeredIndex];

  useEffect(() => {
    if (chipCenter !== undefined && rowWidth > 0) {
      const x = Math.max(0, chipCenter - rowWidth / 2);
      scrollView.current?.scrollTo({ x, animated: hasScrolled.current && !isMotionReduced });
      hasScrolled.current = true;
    }
  }, [chipCenter, rowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      <View style={[styles.chips, { direction }]}>
        {Children.map(children, (chip, index) => (
          <View
            onLayout={({ nativeEvent: { layout } }) =>
              setChipCenters(centers => ({ ...centers, [index]: layout.x + layout.width / 2 }))
            }
          >
            {chip}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Platforms disagree on the origin of a right-to-left offset, so only the content is mirrored.
  scrollView: { flexGrow: 0, flexShrink: 0, direction: 'ltr' },
  container: { flexGrow: 1 },
  chips: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
