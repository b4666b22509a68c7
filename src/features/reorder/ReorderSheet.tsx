import { useTranslation } from 'react-i18next';

import type { RestaurantDetails } from '../../api/generated';
import {
  AmountRow,
  Banner,
  Card,
  Column,
  ConfirmSheet,
  ListRow,
  type SheetProps,
  Text,
} from '../../components';
import { isolateText } from '../../i18n';
import { useFormat } from '../../lib/useFormat';
import { type Basket, countItems } from '../basket/basket';
import { calculateBasketPrices } from '../basket/pricing';
import { ClosedBanner } from '../restaurant/ClosedBanner';
import type { ReorderChange, ReorderPlan } from './reorderPlan';

export type ReorderReview = ReorderPlan & {
  restaurant: RestaurantDetails;
  replacedBasket: Basket | null;
};

function ChangeRow({ change }: { change: ReorderChange }) {
  const { t } = useTranslation(['reorder', 'common']);
  const format = useFormat();
  switch (change.kind) {
    case 'unavailable':
      return (
        <ListRow
          isDense
          icon="close"
          tone="error"
          title={change.name}
          subtitle={t('changes.unavailable')}
        />
      );
    case 'optionRemoved':
      return (
        <ListRow
          isDense
          icon="minus"
          tone="warning"
          title={change.name}
          subtitle={t('changes.optionRemoved', { option: isolateText(change.optionName) })}
        />
      );
    case 'pickupUnavailable':
      return (
        <ListRow
          isDense
          icon="walk"
          tone="warning"
          title={t('common:mode.pickup')}
          subtitle={t('changes.pickupUnavailable')}
        />
      );
    default: {
      const isIncrease = change.currentMad > change.previousMad;
      return (
        <ListRow
          isDense
          icon={isIncrease ? 'arrow-up' : 'arrow-down'}
          tone={isIncrease ? 'warning' : 'success'}
          title={change.kind === 'price' ? change.name : t('common:price.delivery')}
          subtitle={t('changes.price', {
            current: format.money(change.currentMad),
            previous: format.money(change.previousMad),
          })}
        />
      );
    }
  }
}

type ReorderSheetProps = SheetProps & {
  review: ReorderReview;
  onConfirm: (basket: Basket) => void;
};

export function ReorderSheet({ review, onConfirm, ...sheetProps }: ReorderSheetProps) {
  const { t } = useTranslation(['reorder', 'common']);
  const { basket, changes, replacedBasket, restaurant } = review;
  const hasLines = basket.lines.length > 0;
  const fillLabel = t(replacedBasket ? 'replace' : 'fill');

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('title')}
      message={hasLines ? restaurant.name : t('nothingAvailable')}
      confirmLabel={hasLines ? fillLabel : t('viewMenu')}
      onConfirm={() => onConfirm(basket)}
    >
      <ClosedBanner restaurant={restaurant} />
      {changes.length > 0 && (
        <Column gap="md">
          <Text variant="label">{t('changesTitle')}</Text>
          {changes.map((change, index) => (
            <ChangeRow key={index} change={change} />
          ))}
        </Column>
      )}
      {hasLines && (
        <Card variant="inset">
          <AmountRow
            label={t('total')}
            amountMad={calculateBasketPrices(basket).totalMad}
            emphasis="total"
          />
        </Card>
      )}
      {hasLines && replacedBasket && (
        <Banner
          tone="warning"
          message={t('replaceWarning', {
            restaurant: isolateText(replacedBasket.restaurant.name),
            items: t('common:itemCount', { count: countItems(replacedBasket.lines) }),
          })}
        />
      )}
    </ConfirmSheet>
  );
}
