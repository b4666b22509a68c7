import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, TextButton } from '../../../components';
import { colors, radius, spacing } from '../../../theme';

type UploadProgressProps = { progress: number; onCancel: () => void };

export function UploadProgress({ progress, onCancel }: UploadProgressProps) {
  const { t } = useTranslation(['menuEditor', 'common']);
  const percent = Math.round(progress * 100);
  return (
    <Row gap="lg" style={styles.panel}>
      <Column
        isFlexible
        gap="xs"
        accessible
        role="progressbar"
        aria-label={t('photo.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Text variant="bodySmall" weight="medium">
          {t('photo.uploading')}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </Column>
      <TextButton label={t('common:actions.cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  track: { flexDirection: 'row', borderRadius: radius.full, backgroundColor: colors.divider },
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.brand },
});
