import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../components';
import type { ScreenProps } from '../../lib/navigation';
import { type BrowsingLocation, setBrowsingLocation } from '../location/browsingLocationStore';
import { LocalityPicker } from './LocalityPicker';

export function LocalityPickerScreen({ navigation }: ScreenProps<'LocalityPicker'>) {
  const { t } = useTranslation('discovery');

  function selectLocation(location: BrowsingLocation) {
    // A fix can arrive after the customer has left, or has chosen a locality instead.
    if (navigation.isFocused()) {
      setBrowsingLocation(location);
      navigation.goBack();
    }
  }

  return (
    <Screen background="surface">
      <ScreenHeader title={t('picker.title')} onBack={navigation.goBack} />
      <LocalityPicker onSelect={selectLocation} />
    </Screen>
  );
}
