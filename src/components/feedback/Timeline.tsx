import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { joinLabels } from '../base/joinLabels';
import { Text } from '../base/Text';
import { Row } from '../layout/Stack';

const STEP_COLORS = {
  done: { circle: 'primaryContainer', icon: 'primaryText', label: 'textPrimary' },
  current: { circle: 'primary', icon: 'textInverse', label: 'primaryText' },
  future: { circle: 'surfaceVariant', icon: 'textSecondary', label: 'textSecondary' },
} as const;

export type TimelineStep = { label: string; icon: IconName; time?: string };

function getStepState(index: number, currentIndex: number): keyof typeof STEP_COLORS {
  if (index === currentIndex) {
    return 'current';
  }
  return index < currentIndex ? 'done' : 'future';
}

function Connector({ isVisible, isDone }: { isVisible: boolean; isDone: boolean }) {
  const backgroundColor = isDone ? colors.brand : colors.divider;
  return <View style={[styles.connector, isVisible && { backgroundColor }]} />;
}

export function Timeline({
  steps,
  currentIndex,
}: {
  steps: readonly TimelineStep[];
  currentIndex: number;
}) {
  const { t } = useTranslation();
  // Up to six labels share the width, so large text shrinks to fit one line.
  const labelProps = {
    variant: 'caption',
    align: 'center',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;

  return (
    <View role="list" style={styles.timeline}>
      {steps.map(({ label, icon, time }, index) => {
        const state = getStepState(index, currentIndex);
        const stepColors = STEP_COLORS[state];
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={joinLabels(label, time, t(`timeline.${state}`))}
            style={styles.step}
          >
            <Row gap="xxs">
              <Connector isVisible={index > 0} isDone={index <= currentIndex} />
              <View style={[styles.circle, { backgroundColor: colors[stepColors.circle] }]}>
                <Icon name={state === 'done' ? 'check' : icon} size={18} color={stepColors.icon} />
              </View>
              <Connector isVisible={index < steps.length - 1} isDone={index < currentIndex} />
            </Row>
            <Text {...labelProps} color={stepColors.label} style={styles.label}>
              {label}
            </Text>
            {time ? (
              <Text {...labelProps} weight="regular" color="textSecondary">
                {time}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  step: { flexGrow: 1, flexShrink: 1 },
  // A single line clips to its box, and Arabic dots and vowel marks exceed the line height.
  label: { paddingVertical: spacing.xs, marginBottom: -spacing.xs },
  connector: { flex: 1, height: 2 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: radius.full,
  },
});
