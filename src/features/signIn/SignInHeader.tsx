import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient, IconButton, Logo, Row, Text } from '../../components';
import { radius, spacing } from '../../theme';

export function SignInHeader({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['signIn', 'common']);
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <BrandGradient style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <Logo />
      <Text variant="headline" color="textInverse">
        {t('brandName')}
      </Text>
      <Row style={[styles.closeButton, { top }]}>
        <IconButton
          icon="close"
          tone="surface"
          accessibilityLabel={t('common:actions.close')}
          onPress={onClose}
        />
      </Row>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingBottom: radius.sheet + spacing.lg },
  closeButton: { position: 'absolute', start: spacing.lg },
});
