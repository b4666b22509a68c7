import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '../../components';

/** Only verified restaurants are public, so every name carries the mark. */
export function RestaurantName({ name, isHeading }: { name: string; isHeading?: boolean }) {
  const { t } = useTranslation('restaurant');
  return (
    <Row gap="xs">
      <Text
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'headline' : 'subtitle'}
        numberOfLines={isHeading ? undefined : 2}
        style={styles.name}
      >
        {name}
      </Text>
      <View role="img" aria-label={t('verified')}>
        <Icon name="check-decagram" size={isHeading ? 22 : 18} color="success" />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
