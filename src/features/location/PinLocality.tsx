import { useTranslation } from 'react-i18next';

import { Column, IconCircle, Row, Text } from '../../components';

/** Names the locality under a PinPicker. A null `text` means that the pin is outside Morocco. */
export function PinLocality({ text }: { text: string | null }) {
  const { t } = useTranslation('location');
  const isOutsideMorocco = text === null;

  return (
    <Row gap="md" aria-live="polite">
      <IconCircle
        icon={isOutsideMorocco ? 'map-marker-alert-outline' : 'map-marker-outline'}
        tone={isOutsideMorocco ? 'error' : 'primary'}
      />
      <Column isFlexible>
        <Text variant="subtitle" color={isOutsideMorocco ? 'error' : 'textPrimary'}>
          {text ?? t('outsideMorocco.title')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {isOutsideMorocco ? t('outsideMorocco.message') : t('pinAddress')}
        </Text>
      </Column>
    </Row>
  );
}
