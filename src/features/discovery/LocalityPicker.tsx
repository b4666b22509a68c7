import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  DividedList,
  EmptyState,
  Icon,
  ScreenContent,
  ScreenFooter,
  SearchField,
  Text,
  Touchable,
} from '../../components';
import { useLanguage } from '../../i18n';
import type { Locality } from '../../services/GeocodeService';
import { useServices } from '../../services/ServicesContext';
import { sizes, spacing } from '../../theme';
import type { BrowsingLocation } from '../location/browsingLocationStore';
import { formatLocality } from '../location/localityText';
import { type PositionFailure, useCurrentPosition } from '../location/useCurrentPosition';

function LocalityRow({ locality, onPress }: { locality: Locality; onPress: () => void }) {
  const language = useLanguage();
  const name = locality.neighbourhood ?? locality.city;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon
        name={locality.neighbourhood ? 'map-marker-outline' : 'city-variant-outline'}
        size={24}
        color="textSecondary"
      />
      <Text variant="label" style={styles.name}>
        {formatLocality(locality, language)}
      </Text>
      <Text color="textSecondary" align="end" style={styles.otherScript}>
        {language === 'ar' ? name.latin : name.arabic}
      </Text>
      <Icon name="chevron-right" size={22} color="textSecondary" />
    </Touchable>
  );
}

type LocalityPickerProps = {
  /** Why the picker replaces Home. Absent when the customer opened it. */
  initialFailure?: PositionFailure;
  onSelect: (location: BrowsingLocation) => void;
};

export function LocalityPicker({ initialFailure, onSelect }: LocalityPickerProps) {
  const { t } = useTranslation('discovery');
  const { geocodeService, externalApps } = useServices();
  const { requestPosition, isLocating } = useCurrentPosition();
  const [retryFailure, setRetryFailure] = useState<PositionFailure>();
  const [query, setQuery] = useState('');
  const localities = geocodeService.searchLocalities(query);
  const failure = retryFailure ?? initialFailure;
  const lacksPermission = failure === 'denied' || failure === 'blocked';

  async function selectCurrentPosition() {
    const result = await requestPosition();
    if (result.status === 'found') {
      onSelect({ coordinate: result.coordinate, locality: result.locality, source: 'device' });
      return;
    }
    setRetryFailure(result.status);
    if (result.status === 'blocked') {
      await externalApps.openAppSettings();
    }
  }

  function selectLocality(locality: Locality) {
    onSelect({ coordinate: { lat: locality.lat, lng: locality.lng }, locality, source: 'manual' });
  }

  return (
    <>
      <ScreenContent keyboardDismissMode="on-drag">
        {/* Typing hides it, which leaves room for the results above the keyboard. */}
        {initialFailure && query === '' && (
          <EmptyState
            variant="hero"
            icon="map-marker-off-outline"
            title={t('picker.title')}
            message={`${t(`picker.failure.${initialFailure}`)}\n${t('picker.instruction')}`}
          />
        )}
        <SearchField value={query} onChangeText={setQuery} placeholder={t('picker.search')} />
        {localities.length === 0 && <Banner message={t('picker.noResults')} />}
        <DividedList>
          {localities.map(locality => (
            <LocalityRow
              key={locality.id}
              locality={locality}
              onPress={() => selectLocality(locality)}
            />
          ))}
        </DividedList>
      </ScreenContent>
      <ScreenFooter isFlat>
        {retryFailure && <Banner tone="warning" message={t(`picker.failure.${retryFailure}`)} />}
        <Button
          variant="tonal"
          icon="crosshairs-gps"
          label={t(lacksPermission ? 'picker.enableLocation' : 'picker.useMyPosition')}
          isLoading={isLocating}
          onPress={selectCurrentPosition}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
  otherScript: { maxWidth: '35%' },
});
