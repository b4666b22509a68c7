import type { IconName } from '../base/Icon';
import { ListRow } from '../layout/ListRow';
import { DividedList } from '../layout/Stack';
import { BottomSheet, type SheetProps } from './BottomSheet';

type SheetAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
};

type ActionSheetProps = SheetProps & { title: string; subtitle?: string; actions: SheetAction[] };

/** Closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <DividedList>
        {actions
          .filter(action => !action.isHidden)
          .map(({ label, icon, onPress, isDestructive }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? 'error' : undefined}
              icon={icon}
              tone={isDestructive ? 'error' : 'primary'}
              hasChevron={false}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </DividedList>
    </BottomSheet>
  );
}
