import type { OrderRead } from '../../../api/generated';
import type { SheetProps } from '../../../components';
import type { OrderCommand } from '../useOrderCommand';

export type CommandSheetProps = SheetProps & {
  order: OrderRead;
  isLoading: boolean;
  error: string | undefined;
  onSend: (command: OrderCommand) => void;
};
