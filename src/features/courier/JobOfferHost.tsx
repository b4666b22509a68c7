import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobOfferRead } from '../../api/generated';
import { useCourier } from './courierState';
import { JobOfferScreen } from './JobOfferScreen';

/** Draws an offer over `children`, so that it shows above every role, tab and sheet without discarding them. */
export function JobOfferHost({ children }: { children: ReactNode }) {
  const courier = useCourier();
  // The last offer outlives its closing on the server, so that the courier reads what happened.
  const [last, setLast] = useState<{ offer: JobOfferRead; isDismissed: boolean } | null>(null);
  const isOver = last !== null && (courier === undefined || courier.activeOrderId !== null);
  if (courier?.offer && courier.offer !== last?.offer) {
    setLast({
      offer: courier.offer,
      isDismissed: courier.offer.id === last?.offer.id && last.isDismissed,
    });
  } else if (isOver && !last.isDismissed) {
    setLast({ ...last, isDismissed: true });
  }
  const offer = last && !last.isDismissed ? last.offer : null;

  return (
    <>
      <View aria-hidden={offer !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {offer && courier && (
        <JobOfferScreen
          key={offer.id}
          offer={offer}
          courier={courier}
          onDismiss={() =>
            setLast(current =>
              current?.offer.id === offer.id ? { ...current, isDismissed: true } : current,
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
