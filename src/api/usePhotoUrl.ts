import { useServices } from '../services/ServicesContext';

/** Responses give a photo as a path on the API's host. */
export function usePhotoUrl(path: string | null | undefined): string | null {
  const { apiUrl } = useServices();
  return path ? `${apiUrl}${path}` : null;
}
