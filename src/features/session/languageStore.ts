import { DEFAULT_LANGUAGE, i18n, isLanguage, type Language } from '../../i18n';
import { createPersistedStore } from '../../services/persistedStore';

type LanguageState = {
  /** Null until the user chooses one: the app then follows the phone's language. */
  chosenLanguage: Language | null;
  /** False while the server, which writes notifications and SMS, lacks the latest choice. */
  isSynced: boolean;
};

export const useLanguageStore = createPersistedStore<LanguageState>('language', () => ({
  chosenLanguage: null,
  isSynced: true,
}));

export async function restoreLanguage(deviceLanguageCode: string): Promise<void> {
  const deviceLanguage = isLanguage(deviceLanguageCode) ? deviceLanguageCode : DEFAULT_LANGUAGE;
  await i18n.changeLanguage(useLanguageStore.getState().chosenLanguage ?? deviceLanguage);
}

export function chooseLanguage(language: Language): void {
  useLanguageStore.setState({ chosenLanguage: language, isSynced: false });
  void i18n.changeLanguage(language);
}
