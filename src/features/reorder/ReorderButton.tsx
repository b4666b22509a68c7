import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { Button } from '../../components';
import { useReorder } from './useReorder';

type ReorderButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'size' | 'icon'> & {
  order: OrderRead;
};

export function ReorderButton({ order, ...buttonProps }: ReorderButtonProps) {
  const { t } = useTranslation('reorder');
  const { startReorder, isPending, sheet } = useReorder(order);
  return (
    <>
      <Button {...buttonProps} label={t('action')} isLoading={isPending} onPress={startReorder} />
      {sheet}
    </>
  );
}
