import { PortalProvider } from '@gorhom/portal';
import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Registers an open sheet and returns whether it is above all the others. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const id = useId();

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter(other => other !== id) }));
  }, [id, isOpen]);

  return useOpenSheets(({ ids }) => ids.at(-1) === id);
}

/** Draws sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const hasOpenSheet = useOpenSheets(({ ids }) => ids.length > 0);
  return (
    <PortalProvider>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
