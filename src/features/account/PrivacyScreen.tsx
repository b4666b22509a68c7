import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconCircle, Row, Screen, ScreenContent, ScreenHeader, Text } from '../../components';
import type { ScreenProps } from '../../lib/navigation';

const SECTIONS = [
  { key: 'data', icon: 'database-outline' },
  { key: 'sharing', icon: 'eye-outline' },
  { key: 'location', icon: 'map-marker-outline' },
  { key: 'rights', icon: 'scale-balance' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation('account');
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} onBack={navigation.goBack} />
      <ScreenContent>
        {SECTIONS.map(({ key, icon }) => (
          <Card key={key}>
            <Row gap="md">
              <IconCircle icon={icon} />
              <Text role="heading" variant="subtitle" style={styles.title}>
                {t(`privacy.${key}.title`)}
              </Text>
            </Row>
            <Text color="textSecondary">{t(`privacy.${key}.body`)}</Text>
          </Card>
        ))}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
