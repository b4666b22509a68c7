import { useTranslation } from 'react-i18next';

import { SelectSheet, type SheetProps } from '../../components';
import { LANGUAGE_NAMES, LANGUAGES, useLanguage } from '../../i18n';
import { chooseLanguage } from '../session/languageStore';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSheet(sheetProps: SheetProps) {
  const { t } = useTranslation('account');
  return (
    <SelectSheet
      {...sheetProps}
      title={t('language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={chooseLanguage}
    />
  );
}
