import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant, OrderDispatchUpdate } from '../../../api/generated';
import {
  Banner,
  BottomSheet,
  Button,
  Column,
  RadioCard,
  SectionHeader,
  SelectField,
} from '../../../components';
import { useFormat } from '../../../lib/useFormat';
import type { CommandSheetProps } from './CommandSheetProps';
import { PrepTimePicker } from './PrepTimePicker';
import { useDriverOptions } from './useDriverOptions';

type DispatchPickerProps = {
  restaurantId: string;
  value: OrderDispatchUpdate;
  onChange: (value: OrderDispatchUpdate) => void;
};

function DispatchPicker({ restaurantId, value, onChange }: DispatchPickerProps) {
  const { t } = useTranslation('board');
  const drivers = useDriverOptions(restaurantId);
  return (
    <Column gap="sm">
      <SectionHeader title={t('dispatch.question')} />
      <Column gap="sm" role="radiogroup" aria-label={t('dispatch.question')}>
        <RadioCard
          icon="moped-outline"
          title={t('dispatch.platform')}
          subtitle={t('dispatch.platformDetail')}
          isChecked={value.dispatch === 'platform'}
          onPress={() => onChange({ dispatch: 'platform' })}
        />
        <RadioCard
          icon="storefront-outline"
          title={t('dispatch.self')}
          subtitle={t('dispatch.selfDetail')}
          isChecked={value.dispatch === 'self'}
          onPress={() => onChange({ ...value, dispatch: 'self' })}
        />
      </Column>
      {value.dispatch === 'self' && drivers.length > 1 && (
        <SelectField
          label={t('driver.label')}
          options={drivers}
          value={value.driverId ?? drivers[0]?.value}
          onChange={driverId => onChange({ dispatch: 'self', driverId })}
        />
      )}
    </Column>
  );
}

type AcceptSheetProps = CommandSheetProps & { restaurant: ManagedRestaurant };

export function AcceptSheet({
  order,
  restaurant,
  isLoading,
  error,
  onSend,
  ...sheetProps
}: AcceptSheetProps) {
  const { t } = useTranslation(['board', 'common']);
  const format = useFormat();
  const [prepMin, setPrepMin] = useState(restaurant.avgPrepMin);
  const [dispatch, setDispatch] = useState<OrderDispatchUpdate>({ dispatch: 'platform' });
  const hasDispatchChoice = order.mode === 'delivery' && restaurant.selfDeliveryEnabled;
  const itemCount = order.lines.reduce((count, line) => count + line.qty, 0);

  const acceptOrder = () =>
    onSend({
      type: 'status',
      body: { status: 'accepted', prepMin, ...(hasDispatchChoice && dispatch) },
    });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('accept.title', { number: order.number })}
      subtitle={`${t('common:itemCount', { count: itemCount })} · ${format.money(order.totalMad)}`}
      footer={
        <>
          {error ? <Banner tone="error" message={error} /> : null}
          <Button label={t('accept.confirm')} isLoading={isLoading} onPress={acceptOrder} />
        </>
      }
    >
      <PrepTimePicker minutes={prepMin} onChange={setPrepMin} />
      {hasDispatchChoice && (
        <DispatchPicker restaurantId={restaurant.id} value={dispatch} onChange={setDispatch} />
      )}
    </BottomSheet>
  );
}
