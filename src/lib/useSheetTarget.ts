import { useCallback, useState } from 'react';

type SheetState<Target> = {
  /** Stays set after closing, for the exit animation. */
  target: Target | null;
  isOpen: boolean;
  /** Changes on each opening, to reset the sheet's own state. */
  key: number;
};

type SheetTarget<Target> = SheetState<Target> & {
  open: (target: Target) => void;
  close: () => void;
};

/** The state of a sheet that opens on one value. `open` and `close` keep their identity. */
export function useSheetTarget<Target>(): SheetTarget<Target> {
  const [state, setState] = useState<SheetState<Target>>({ target: null, isOpen: false, key: 0 });
  const open = useCallback(
    (target: Target) => setState(({ key }) => ({ target, isOpen: true, key: key + 1 })),
    [],
  );
  const close = useCallback(() => setState(previous => ({ ...previous, isOpen: false })), []);
  return { ...state, open, close };
}
