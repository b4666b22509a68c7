import { useState } from 'react';

import { showPositionError, useSetOnline } from './courierMutations';
import { isAlwaysGranted, useLocationPermissions } from './locationPermissions';

/** The caller renders a PermissionSheet with `permissionSheetProps`. */
export function useGoOnline() {
  const permissionsQuery = useLocationPermissions();
  const setOnline = useSetOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function sendOnline() {
    setOnline.mutate(undefined, { onError: showPositionError });
  }

  async function goOnline() {
    const { data: permissions } = await permissionsQuery.refetch();
    if (permissions && isAlwaysGranted(permissions)) {
      sendOnline();
    } else {
      setIsSheetOpen(true);
    }
  }

  return {
    goOnline,
    isGoingOnline: setOnline.isPending,
    permissionSheetProps: {
      isOpen: isSheetOpen,
      onClose: () => setIsSheetOpen(false),
      onGranted: sendOnline,
    },
  };
}
