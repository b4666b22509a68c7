import { useTranslation } from 'react-i18next';

import { usePhotoUrl } from '../../api/usePhotoUrl';
import { Card, ConfirmSheet, ListRow, type SheetProps, Thumbnail } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { countItems } from './basket';
import { useBasket } from './basketStore';
import { calculateBasketPrices } from './pricing';

export function ReplaceBasketSheet(props: SheetProps & { onConfirm: () => void }) {
  const { t } = useTranslation(['basket', 'common']);
  const format = useFormat();
  const basket = useBasket();
  const thumbnailUri = usePhotoUrl(basket?.restaurant.thumbnailUrl ?? null);

  return (
    <ConfirmSheet
      {...props}
      title={t('replace.title')}
      message={t('replace.message')}
      confirmLabel={t('replace.confirm')}
      cancelLabel={t('keep')}
    >
      {basket && (
        <Card variant="inset">
          <ListRow
            isDense
            start={
              <Thumbnail
                uri={thumbnailUri}
                id={basket.restaurant.id}
                name={basket.restaurant.name}
                size={48}
              />
            }
            title={basket.restaurant.name}
            subtitle={[
              t('common:itemCount', { count: countItems(basket.lines) }),
              format.money(calculateBasketPrices(basket).subtotalMad),
            ].join(' · ')}
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
