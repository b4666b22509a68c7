import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Column,
  FieldError,
  ListCard,
  ListRow,
  MapMarker,
  Text,
  TextButton,
} from '../../components';
import type { Coordinate } from '../../lib/coordinate';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { useLocalityText } from '../location/useLocalityText';
import { useZoneSuggestion } from './applicationQueries';
import { useZoneText } from './useZoneText';

const MAP_SPAN_KM = 0.4;

function PinCard({ pin, onPress }: { pin: Coordinate; onPress: () => void }) {
  const { t } = useTranslation(['applications', 'common']);
  const { DeliveryMap } = useServices();
  const suggestion = useZoneSuggestion(pin);
  const zoneText = useZoneText(suggestion.data?.zone);
  const localityText = useLocalityText(pin);
  const content = <MapMarker kind="restaurant" halo="small" />;
  return (
    <Card padding="none">
      <DeliveryMap
        camera={{ type: 'center', coordinate: pin, spanKm: MAP_SPAN_KM }}
        markers={[{ id: 'restaurant', coordinate: pin, content }]}
        isInteractive={false}
        accessibilityLabel={t('pin.label')}
        style={styles.map}
      />
      <View style={styles.details}>
        <ListRow
          title={localityText ?? t('pin.label')}
          subtitle={suggestion.isPending ? t('common:loading') : zoneText}
          end={<TextButton label={t('common:actions.change')} onPress={onPress} />}
        />
      </View>
    </Card>
  );
}

type PinFieldProps = { pin: Coordinate | null; error?: string; onPress: () => void };

export function PinField({ pin, error, onPress }: PinFieldProps) {
  const { t } = useTranslation('applications');
  return (
    <Column gap="sm">
      <Text variant="bodySmall" weight="medium" color="textSecondary">
        {t('pin.label')}
      </Text>
      {pin ? (
        <PinCard pin={pin} onPress={onPress} />
      ) : (
        <ListCard>
          <ListRow
            icon="map-marker-plus-outline"
            title={t('pin.choose')}
            subtitle={t('pin.chooseHint')}
            onPress={onPress}
          />
        </ListCard>
      )}
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: 160 },
  details: { paddingHorizontal: spacing.lg },
});
