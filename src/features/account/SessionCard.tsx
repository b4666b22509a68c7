import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, ListCard, ListRow } from '../../components';
import { useCourier } from '../courier/courierState';
import { useSignOut } from './accountMutations';
import { DeletionSheet } from './DeletionSheet';

export function SessionCard() {
  const { t } = useTranslation(['account', 'courier']);
  const signOut = useSignOut();
  const hasActiveJob = Boolean(useCourier()?.activeOrderId);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListCard>
        <ListRow
          icon="logout"
          tone="neutral"
          title={t('signOut.action')}
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={t('deletion.action')}
          titleColor="error"
          hasChevron={false}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListCard>
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        onClose={closeSheet}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      >
        {hasActiveJob && (
          <Banner tone="warning" message={t('courier:availability.confirmOffline.message')} />
        )}
      </ConfirmSheet>
      <DeletionSheet isOpen={openSheet === 'deletion'} onClose={closeSheet} />
    </>
  );
}
