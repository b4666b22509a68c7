import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AddressSnapshot, OrderContact, OrderRead } from '../../api/generated';
import { Banner, Column, ListRow, Text } from '../../components';
import { isolateText } from '../../i18n';
import { getInitials } from '../../lib/initials';
import { colors, radius, sizes } from '../../theme';
import { describeLabel } from '../addresses/addressLabel';
import { CallButton } from '../orders/CallButton';

export function CourierRow({ order, courier }: { order: OrderRead; courier: OrderContact }) {
  const { t } = useTranslation('tracking');
  const initials = (
    <View aria-hidden style={styles.initials}>
      <Text variant="label" color="primaryText" allowFontScaling={false}>
        {getInitials(courier.name)}
      </Text>
    </View>
  );
  return (
    <Column gap="md">
      <ListRow
        isDense
        start={initials}
        title={courier.name}
        subtitle={t(order.dispatch === 'self' ? 'courier.ownDriver' : 'courier.verified')}
        end={<CallButton {...courier} />}
      />
      {!order.isLiveTrackingAvailable && (
        <Banner tone="warning" icon="map-marker-off-outline" message={t('courier.unavailable')} />
      )}
    </Column>
  );
}

export function RestaurantRow({ restaurant }: Pick<OrderRead, 'restaurant'>) {
  const { name, phone, addressText } = restaurant;
  return (
    <ListRow
      isDense
      icon="storefront-outline"
      title={name}
      subtitle={addressText}
      end={<CallButton name={name} phone={phone} />}
    />
  );
}

export function AddressRow({ address }: { address: AddressSnapshot }) {
  const lines = [address.details, address.text, address.instructions];
  return (
    <ListRow
      isDense
      {...describeLabel(address.label)}
      subtitle={lines.filter(Boolean).map(isolateText).join('\n')}
    />
  );
}

const styles = StyleSheet.create({
  initials: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
});
