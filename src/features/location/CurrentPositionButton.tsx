import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton, showToast } from '../../components';
import type { Coordinate } from '../../lib/coordinate';
import { useServices } from '../../services/ServicesContext';
import { sizes } from '../../theme';
import { useCurrentPosition } from './useCurrentPosition';

export function CurrentPositionButton({ onFound }: { onFound: (position: Coordinate) => void }) {
  const { t } = useTranslation('location');
  const { externalApps } = useServices();
  const { requestPosition, isLocating } = useCurrentPosition();
  const [isSettingsPromptOpen, setIsSettingsPromptOpen] = useState(false);

  async function locateDevice(): Promise<void> {
    const result = await requestPosition();
    if (result.status === 'found') {
      onFound(result.coordinate);
    } else if (result.status === 'blocked') {
      setIsSettingsPromptOpen(true);
    } else {
      showToast(t(`failure.${result.status}`), 'error');
    }
  }

  return (
    <>
      <IconButton
        icon="crosshairs-gps"
        tone="surface"
        size={sizes.touchTarget}
        accessibilityLabel={t('useMyPosition')}
        isDisabled={isLocating}
        onPress={() => void locateDevice()}
      />
      <ConfirmSheet
        isOpen={isSettingsPromptOpen}
        onClose={() => setIsSettingsPromptOpen(false)}
        title={t('blocked.title')}
        message={t('blocked.message')}
        confirmLabel={t('blocked.openSettings')}
        onConfirm={() => {
          setIsSettingsPromptOpen(false);
          void externalApps.openAppSettings();
        }}
      />
    </>
  );
}
