import { useTranslation } from 'react-i18next';

import { ListCard, TextButton } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useMenu } from '../restaurant/restaurantQueries';
import {
  type Basket,
  type BasketLine,
  getLineKey,
  type OrderableItem,
  toOrderableItem,
} from './basket';
import { BasketLineRow } from './BasketLineRow';
import { removeLine, replaceLine } from './basketStore';
import { ItemSheet } from './ItemSheet';
import { useSheetTarget } from '../../lib/useSheetTarget';

type EditTarget = { line: BasketLine; lineIndex: number; item: OrderableItem };

export function BasketLines({ basket }: { basket: Basket }) {
  const { t } = useTranslation('basket');
  const navigation = useAppNavigation();
  const restaurantId = basket.restaurant.id;
  const menuItems = useMenu(restaurantId).data?.categories.flatMap(category => category.items);
  const { target, ...editSheet } = useSheetTarget<EditTarget>();

  return (
    <>
      <ListCard>
        {basket.lines.map((line, lineIndex) => {
          const item = menuItems?.find(({ id }) => id === line.itemId);
          return (
            <BasketLineRow
              key={getLineKey(line)}
              line={line}
              isSoldOut={menuItems !== undefined && !item?.available}
              onEdit={() =>
                editSheet.open({ line, lineIndex, item: item ?? toOrderableItem(line) })
              }
              onChangeQty={qty => replaceLine(lineIndex, { ...line, qty })}
              onRemove={() => removeLine(lineIndex)}
            />
          );
        })}
        <TextButton
          label={t('addMore')}
          icon="plus"
          onPress={() => navigation.navigate('Restaurant', { restaurantId }, { pop: true })}
        />
      </ListCard>
      {target && (
        <ItemSheet
          key={editSheet.key}
          isOpen={editSheet.isOpen}
          onClose={editSheet.close}
          item={target.item}
          line={target.line}
          onSubmit={line => replaceLine(target.lineIndex, line)}
        />
      )}
    </>
  );
}
