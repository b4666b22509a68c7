import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ConfirmSheet, RadioRow } from '../../../components';
import { useUser } from '../../session/sessionStore';
import type { CommandSheetProps } from './CommandSheetProps';
import { useDriverOptions } from './useDriverOptions';

type DriverChoicesProps = {
  restaurantId: string;
  driverId: string | undefined;
  onChange: (driverId: string) => void;
};

function DriverChoices({ restaurantId, driverId, onChange }: DriverChoicesProps) {
  const { t } = useTranslation('board');
  return (
    <Column role="radiogroup" aria-label={t('driver.label')}>
      {useDriverOptions(restaurantId).map(({ value, label }) => (
        <RadioRow
          key={value}
          label={label}
          isChecked={value === driverId}
          onPress={() => onChange(value)}
        />
      ))}
    </Column>
  );
}

export function DriverSheet({ order, onSend, ...sheetProps }: CommandSheetProps) {
  const { t } = useTranslation(['board', 'common']);
  const userId = useUser()?.id;
  const [driverId, setDriverId] = useState(order.courierId ?? userId);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('driver.title', { number: order.number })}
      message={t('driver.message')}
      confirmLabel={t('driver.confirm')}
      cancelLabel={t('common:actions.back')}
      isConfirmDisabled={driverId === order.courierId}
      onConfirm={() => onSend({ type: 'dispatch', body: { dispatch: 'self', driverId } })}
    >
      <DriverChoices restaurantId={order.restaurantId} driverId={driverId} onChange={setDriverId} />
    </ConfirmSheet>
  );
}
