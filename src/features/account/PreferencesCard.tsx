import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n';
import { useAppNavigation } from '../../lib/navigation';
import { AddressesRow } from '../addresses/AddressesRow';
import { useActiveRole, useIsSignedIn } from '../session/sessionStore';
import { LanguageSheet } from './LanguageSheet';

export function PreferencesCard() {
  const { t } = useTranslation(['account', 'alerts']);
  const navigation = useAppNavigation();
  const language = useLanguage();
  const role = useActiveRole();
  const isSignedIn = useIsSignedIn();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <>
      <ListCard>
        {isSignedIn && role === 'customer' && <AddressesRow />}
        {(role === 'restaurant' || role === 'courier') && (
          <ListRow
            icon="bell-ring-outline"
            title={t('alerts:title')}
            subtitle={t('alerts:subtitle')}
            onPress={() => navigation.navigate('Alerts')}
          />
        )}
        <ListRow
          icon="translate"
          title={t('language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('privacy.title')}
          subtitle={t('privacy.subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </>
  );
}
