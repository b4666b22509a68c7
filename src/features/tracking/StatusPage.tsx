import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderRead, OrderStatus } from '../../api/generated';
import { EmptyState, Screen, ScreenContent, ScreenFooter, ScreenHeader } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import type { PaletteName } from '../../theme';
import { STATUS_ICONS } from './orderProgress';
import { useOrderTexts } from './useOrderTexts';

const STATUS_PALETTES: Record<OrderStatus, PaletteName> = {
  placed: 'terracotta',
  accepted: 'blue',
  preparing: 'saffron',
  ready: 'green',
  picked_up: 'blue',
  delivered: 'green',
  collected: 'green',
  rejected: 'pink',
  cancelled: 'pink',
};

type StatusPageProps = {
  order: OrderRead;
  banner?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

/** The layout of an order that has no map: a pickup, or a completed order. */
export function StatusPage({ order, banner, footer, children }: StatusPageProps) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { headline, explanation } = useOrderTexts(order);
  return (
    <Screen>
      <ScreenHeader
        title={t('title', { number: order.number })}
        subtitle={order.restaurant.name}
        onBack={navigation.goBack}
      />
      <ScreenContent>
        {banner}
        <EmptyState
          variant="hero"
          icon={STATUS_ICONS[order.status]}
          palette={STATUS_PALETTES[order.status]}
          title={headline}
          message={explanation}
        />
        {children}
      </ScreenContent>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}
