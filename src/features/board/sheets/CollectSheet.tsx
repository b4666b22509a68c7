import { useTranslation } from 'react-i18next';

import { CashPanel, ConfirmSheet } from '../../../components';
import { isolateText } from '../../../i18n';
import { useFormat } from '../../../lib/useFormat';
import { useOrderSummary } from '../useOrderSummary';
import type { CommandSheetProps } from './CommandSheetProps';

export function CollectSheet({ order, onSend, ...sheetProps }: CommandSheetProps) {
  const { t } = useTranslation(['board', 'common']);
  const format = useFormat();
  const { customerName } = useOrderSummary(order);
  const { changeDueMad, cashChangeForMad } = order;
  const changeText =
    changeDueMad && cashChangeForMad
      ? t('collect.change', {
          change: format.shortMoney(changeDueMad),
          amount: format.shortMoney(cashChangeForMad),
        })
      : undefined;

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('collect.title', { number: order.number })}
      message={t('collect.message', { name: isolateText(customerName) })}
      confirmLabel={t('collect.confirm')}
      cancelLabel={t('common:actions.back')}
      onConfirm={() =>
        onSend({ type: 'status', body: { status: 'collected', isCashCollected: true } })
      }
    >
      <CashPanel title={t('collect.amount')} subtitle={changeText} amountMad={order.totalMad} />
    </ConfirmSheet>
  );
}
