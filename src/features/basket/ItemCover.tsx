import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoUrl } from '../../api/usePhotoUrl';
import { IconButton, RemoteImage } from '../../components';
import { spacing } from '../../theme';
import type { OrderableItem } from './basket';

const COVER_HEIGHT = 220;

export function ItemCover({ item, onClose }: { item: OrderableItem; onClose: () => void }) {
  const { t } = useTranslation();
  const uri = usePhotoUrl(item.photoUrl);
  return (
    <View>
      <RemoteImage uri={uri} id={item.id} name={item.name} height={COVER_HEIGHT} />
      <View style={styles.closeButton}>
        <IconButton
          icon="close"
          tone="surface"
          accessibilityLabel={t('actions.close')}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: spacing.lg, end: spacing.lg },
});
