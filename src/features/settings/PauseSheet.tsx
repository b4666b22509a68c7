import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestaurantPause } from '../../api/generated';
import { BottomSheet, Chip, ChipGroup, type SheetProps } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { usePauseRestaurant } from '../myRestaurant/myRestaurantQueries';
import { SaveFooter } from '../myRestaurant/SaveFooter';

const PAUSE_MINUTES: RestaurantPause['minutes'][] = [15, 30, 60];

export function PauseSheet({
  restaurantId,
  isOpen,
  onClose,
}: SheetProps & { restaurantId: string }) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const pause = usePauseRestaurant(restaurantId);
  const [minutes, setMinutes] = useState<RestaurantPause['minutes']>(15);

  function closeSheet() {
    onClose();
    pause.reset();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('pause.title')}
      message={t('pause.message')}
      footer={
        <SaveFooter
          saveLabel={t('pause.confirm')}
          mutation={pause}
          onSave={() => pause.mutate({ minutes }, { onSuccess: closeSheet })}
        />
      }
    >
      <ChipGroup accessibilityLabel={t('pause.duration')}>
        {PAUSE_MINUTES.map(option => (
          <Chip
            key={option}
            label={format.minutes(option)}
            isSelected={option === minutes}
            onPress={() => setMinutes(option)}
          />
        ))}
      </ChipGroup>
    </BottomSheet>
  );
}
