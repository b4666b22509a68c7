import { Portal } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { durationsMs } from '../../theme';
import type { SheetContentProps } from './SheetContent';
import { SheetSurface } from './SheetSurface';
import { useIsScreenFocused } from './useIsScreenFocused';

export type SheetProps = {
  isOpen: boolean;
  /** A request from the scrim, a swipe or the back button. The sheet stays while `isOpen` does. */
  onClose: () => void;
};

/**
 * Mounts its children on each opening. It uses a portal, not BottomSheetModal, whose imperative
 * `present` and `dismiss` lose a call that arrives before the first layout.
 */
export function BottomSheet({
  isOpen: isRequested,
  onClose,
  ...content
}: SheetProps & SheetContentProps) {
  // The portal is above the navigator, so it would cover a screen that a notification opens.
  const isOpen = useIsScreenFocused() && isRequested;
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const [phase, setPhase] = useState({ isOpen, isMounted: isOpen, openCount: 0 });
  // Callers clear their data on close, so the exit animation shows the last open content.
  const lastOpenContent = useRef(content);

  if (phase.isOpen !== isOpen) {
    setPhase({ isOpen, isMounted: true, openCount: phase.openCount + Number(isOpen) });
  }

  useEffect(() => {
    if (isOpen) {
      lastOpenContent.current = content;
    }
  });

  useEffect(() => {
    if (!phase.isMounted) {
      return undefined;
    }
    Keyboard.dismiss();
    if (phase.isOpen) {
      return undefined;
    }
    const timer = setTimeout(() => setPhase({ ...phase, isMounted: false }), durationsMs.enter);
    return () => clearTimeout(timer);
  }, [phase]);

  if (!phase.isMounted) {
    return null;
  }
  // The portal host renders its children as an array, so each one needs a key of its own.
  const key = `${id}${phase.openCount}`;
  return (
    <Portal key={key}>
      <NavigationContext key={key} value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetSurface
            isOpen={isOpen}
            onClose={onClose}
            content={isOpen ? content : lastOpenContent.current}
          />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
