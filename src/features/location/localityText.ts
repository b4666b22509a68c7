import type { Language } from '../../i18n';
import type { Locality } from '../../services/GeocodeService';

/** "Maârif, Casablanca", in the script of `language`. */
export function formatLocality({ city, neighbourhood }: Locality, language: Language): string {
  const names = neighbourhood ? [neighbourhood, city] : [city];
  return language === 'ar'
    ? names.map(name => name.arabic).join('، ')
    : names.map(name => name.latin).join(', ');
}
