import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radius, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { TextButton } from '../controls/TextButton';
import { Row } from '../layout/Stack';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function Banner({ message, tone = 'info', icon, action, style }: BannerProps) {
  const { background, foreground } = tones[tone];
  useAnnouncement(tone === 'error' || tone === 'inverse' ? message : undefined);

  return (
    <Row style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} color={foreground} />
      <Text variant="bodySmall" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={foreground} style={styles.action} />}
    </Row>
  );
}

export function OfflineBanner({ message, style }: Partial<Pick<BannerProps, 'message' | 'style'>>) {
  const { t } = useTranslation();
  return <Banner tone="inverse" icon="wifi-off" message={message ?? t('offline')} style={style} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radius.input },
  message: { flex: 1 },
  action: { maxWidth: '40%', marginVertical: -10 },
});
