import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AddressRead } from '../../api/generated';
import {
  Badge,
  Card,
  Divider,
  IconButton,
  IconText,
  joinLabels,
  Row,
  TextButton,
  useHasLargeText,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { spacing } from '../../theme';
import { showErrorToast } from '../session/showErrorToast';
import { describeLabel } from './addressLabel';
import { useSetDefaultAddress } from './addressQueries';
import { AddressSummary } from './AddressSummary';

type AddressCardProps = { address: AddressRead; onDelete: () => void };

export function AddressCard({ address, onDelete }: AddressCardProps) {
  const { t } = useTranslation(['addresses', 'common']);
  const navigation = useAppNavigation();
  const setDefault = useSetDefaultAddress();
  const hasLargeText = useHasLargeText();
  const { title } = describeLabel(address.label);

  return (
    <Card isHighlighted={address.isDefault}>
      <AddressSummary address={address} />
      {address.instructions ? (
        <IconText icon="message-text-outline">{address.instructions}</IconText>
      ) : null}
      <Divider />
      <Row justify="space-between" isWrapping={hasLargeText} style={styles.actions}>
        {address.isDefault ? (
          <Badge tone="success" icon="check" label={t('default')} />
        ) : (
          <TextButton
            label={t('setDefault')}
            accessibilityLabel={joinLabels(t('setDefault'), title)}
            isDisabled={setDefault.isPending}
            onPress={() => setDefault.mutate(address.id, { onError: showErrorToast })}
            style={styles.setDefault}
          />
        )}
        <Row>
          <TextButton
            icon="pencil-outline"
            color="textPrimary"
            label={t('common:actions.edit')}
            accessibilityLabel={joinLabels(t('common:actions.edit'), title)}
            onPress={() => navigation.navigate('AddressForm', { addressId: address.id })}
          />
          <IconButton
            icon="trash-can-outline"
            tone="plain"
            color="error"
            accessibilityLabel={joinLabels(t('common:actions.delete'), title)}
            onPress={onDelete}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the card's padding.
  actions: { marginVertical: -spacing.sm, marginEnd: -spacing.sm },
  setDefault: { flexShrink: 1 },
});
