import { useTranslation } from 'react-i18next';

import { DEFAULT_LANGUAGE, isLanguage, type Language } from './language';

export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : DEFAULT_LANGUAGE;
}

export function useDirection(): 'ltr' | 'rtl' {
  return useLanguage() === 'ar' ? 'rtl' : 'ltr';
}
