import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  DividedList,
  ListRow,
  SearchField,
  type SheetProps,
  Text,
} from '../../components';
import { useLanguage } from '../../i18n';
import type { Locality } from '../../services/GeocodeService';
import { useServices } from '../../services/ServicesContext';
import { formatLocality } from './localityText';

// The results must fit between the search field and the keyboard.
const MAX_RESULT_COUNT = 4;

type LocalitySearchProps = { onSelect: (locality: Locality) => void };

function LocalitySearch({ onSelect }: LocalitySearchProps) {
  const { t } = useTranslation('location');
  const { geocodeService } = useServices();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const localities = geocodeService.searchLocalities(query).slice(0, MAX_RESULT_COUNT);

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('search.placeholder')} />
      {localities.length === 0 ? (
        <Text color="textSecondary">{t('search.empty')}</Text>
      ) : (
        <DividedList>
          {localities.map(locality => (
            <ListRow
              key={locality.id}
              icon={locality.neighbourhood ? 'map-marker-outline' : 'city-variant-outline'}
              tone="neutral"
              title={formatLocality(locality, language)}
              hasChevron={false}
              onPress={() => onSelect(locality)}
            />
          ))}
        </DividedList>
      )}
    </>
  );
}

/** Closes when a locality is chosen. */
export function LocalitySearchSheet({ onSelect, ...sheetProps }: SheetProps & LocalitySearchProps) {
  const { t } = useTranslation('location');
  return (
    <BottomSheet {...sheetProps} title={t('search.title')}>
      <LocalitySearch
        onSelect={locality => {
          sheetProps.onClose();
          onSelect(locality);
        }}
      />
    </BottomSheet>
  );
}
