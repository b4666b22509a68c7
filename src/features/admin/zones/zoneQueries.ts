import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../../api/callApi';
import { type AdminZoneRead, listAdminZones } from '../../../api/generated';
import { useAdminQuery } from '../adminQueries';

export function useZones(): UseQueryResult<AdminZoneRead[]> {
  return useAdminQuery(
    ['zones'],
    async signal => (await callApi(listAdminZones({ signal }))).items,
  );
}
