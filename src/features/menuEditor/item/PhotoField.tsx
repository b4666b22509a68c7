import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import {
  ActionSheet,
  Banner,
  IconCircle,
  MapPill,
  RemoteImage,
  Text,
  Touchable,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { colors, radius, spacing } from '../../../theme';
import { UploadProgress } from './UploadProgress';
import type { ItemPhoto } from './useItemPhoto';

const PHOTO_HEIGHT = 140;

function PhotoFailureBanner({ photo }: { photo: ItemPhoto }) {
  const { t } = useTranslation(['menuEditor', 'common']);
  const { externalApps } = useServices();

  if (photo.pickFailure === 'permissionDenied') {
    const onPress = () => void externalApps.openAppSettings();
    return (
      <Banner
        tone="warning"
        message={t('photo.permissionDenied')}
        action={{ label: t('photo.openSettings'), onPress }}
      />
    );
  }
  if (photo.pickFailure === 'pickerFailed') {
    return <Banner tone="error" message={t('photo.pickerFailed')} />;
  }
  if (photo.uploadError?.isTransient) {
    return (
      <Banner
        tone="error"
        message={t('photo.failed')}
        action={{ label: t('common:actions.retry'), onPress: photo.retryUpload }}
      />
    );
  }
  return photo.uploadError && <Banner tone="error" message={getErrorMessage(photo.uploadError)} />;
}

export function PhotoField({ photo, itemName }: { photo: ItemPhoto; itemName: string }) {
  const { t } = useTranslation(['menuEditor', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      {photo.uri === null ? (
        <Touchable aria-label={t('photo.add')} onPress={openSheet} style={styles.emptySlot}>
          <IconCircle icon="camera-plus-outline" size={48} />
          <Text variant="label" color="primaryText">
            {t('photo.add')}
          </Text>
        </Touchable>
      ) : (
        <View>
          <RemoteImage
            uri={photo.uri}
            id={photo.uri}
            name={itemName}
            height={PHOTO_HEIGHT}
            style={styles.image}
          />
          <View style={styles.overlay}>
            {photo.uploadProgress === null ? (
              <MapPill
                icon="camera-outline"
                label={t('common:actions.change')}
                onPress={openSheet}
              />
            ) : (
              <UploadProgress progress={photo.uploadProgress} onCancel={photo.cancelUpload} />
            )}
          </View>
        </View>
      )}
      <PhotoFailureBanner photo={photo} />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('photo.title')}
        actions={[
          {
            label: t('photo.camera'),
            icon: 'camera-outline',
            onPress: () => void photo.pickPhoto('camera'),
          },
          {
            label: t('photo.gallery'),
            icon: 'image-outline',
            onPress: () => void photo.pickPhoto('gallery'),
          },
          {
            label: t('photo.remove'),
            icon: 'trash-can-outline',
            isDestructive: true,
            isHidden: photo.uri === null,
            onPress: photo.removePhoto,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: PHOTO_HEIGHT,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  image: { borderRadius: radius.card },
  overlay: {
    position: 'absolute',
    start: spacing.sm,
    end: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'flex-end',
  },
});
