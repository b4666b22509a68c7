import type { GeocodeService } from '../GeocodeService';
import { reverseGeocode } from './reverseGeocode';
import { searchLocalities } from './searchLocalities';

/** Works offline, on the bundled list of Moroccan cities and neighbourhoods. */
export const geocodeService: GeocodeService = { reverseGeocode, searchLocalities };
