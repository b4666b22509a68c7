import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MapPanel, Screen } from '../../components';
import type { ScreenProps } from '../../lib/navigation';
import { PinLocality } from '../location/PinLocality';
import { PinPicker } from '../location/PinPicker';
import { useInitialPin } from '../location/useInitialPin';
import { useLocalityText } from '../location/useLocalityText';

export function ApplicationPinScreen({ navigation, route }: ScreenProps<'ApplicationPin'>) {
  const { t } = useTranslation('applications');
  const initialPin = useInitialPin();
  const [pin, setPin] = useState(route.params.pin ?? initialPin);
  const localityText = useLocalityText(pin);
  return (
    <Screen>
      <PinPicker value={pin} onChange={setPin} onBack={navigation.goBack} hint={t('pin.hint')} />
      <MapPanel
        footer={
          <Button
            label={t('pin.confirm')}
            isDisabled={localityText === null}
            onPress={() => navigation.popTo('RestaurantApplication', { pin })}
          />
        }
      >
        <PinLocality text={localityText} />
      </MapPanel>
    </Screen>
  );
}
