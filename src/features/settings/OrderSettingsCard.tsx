import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant } from '../../api/generated';
import { ListCard, ListRow } from '../../components';
import { COUNTRY_CALLING_CODE, formatNationalPhone, formatPhone } from '../../lib/phone';
import { useFormat } from '../../lib/useFormat';
import { useSheetTarget } from '../../lib/useSheetTarget';
import { useFieldSchemas } from '../myRestaurant/useFieldSchemas';
import { SettingSheet, type TypedSetting } from './SettingSheet';

export function OrderSettingsCard({ restaurant }: { restaurant: ManagedRestaurant }) {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const schemas = useFieldSchemas();
  const sheet = useSheetTarget<TypedSetting>();
  const { minOrderMad, avgPrepMin, phone } = restaurant;
  const settings: TypedSetting[] = [
    {
      name: 'minOrderMad',
      displayText: minOrderMad > 0 ? format.money(minOrderMad) : t('noMinimum'),
      inputText: format.amountInput(minOrderMad),
      schema: schemas.minOrder,
      fieldProps: { keyboardType: 'decimal-pad', suffix: t('common:units.currency') },
    },
    {
      name: 'avgPrepMin',
      displayText: format.minutes(avgPrepMin),
      inputText: String(avgPrepMin),
      schema: schemas.prepMinutes,
      fieldProps: { keyboardType: 'number-pad', suffix: t('common:units.minute') },
    },
    {
      name: 'phone',
      // The number is empty after its holder has deleted their account.
      displayText: phone && formatPhone(phone),
      inputText: formatNationalPhone(phone),
      schema: schemas.contactPhone,
      fieldProps: { keyboardType: 'phone-pad', prefix: COUNTRY_CALLING_CODE },
    },
  ];

  return (
    <>
      <ListCard>
        {settings.map(setting => (
          <ListRow
            key={setting.name}
            title={t(`${setting.name}.title`)}
            value={setting.displayText}
            onPress={() => sheet.open(setting)}
          />
        ))}
      </ListCard>
      {sheet.target && (
        <SettingSheet
          key={sheet.key}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          restaurantId={restaurant.id}
          setting={sheet.target}
        />
      )}
    </>
  );
}
