import { useTranslation } from 'react-i18next';

import { Column, Screen, ScreenContent, ScreenHeader, Text } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useUser } from '../session/sessionStore';
import { SignInPrompt } from '../signIn/SignInPrompt';
import { ReceivedInvitations } from '../team/ReceivedInvitations';
import { PreferencesCard } from './PreferencesCard';
import { ProfileCard } from './ProfileCard';
import { RoleSwitch } from './RoleSwitch';
import { SessionCard } from './SessionCard';
import { WorkSection } from './WorkSection';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const { deviceDetails } = useServices();
  const user = useUser();
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenContent>
        {user ? (
          <>
            <ProfileCard user={user} />
            <ReceivedInvitations />
            <RoleSwitch roles={user.roles} />
          </>
        ) : (
          <SignInPrompt variant="hero" message={t('guestMessage')} />
        )}
        <PreferencesCard />
        <WorkSection />
        {user && <SessionCard />}
        <Column gap="xs">
          <Text variant="caption" color="textSecondary" align="center">
            {t('version', { version: deviceDetails.appVersion })}
          </Text>
          <Text variant="caption" weight="regular" color="textSecondary" align="center">
            {t('geonamesCredit')}
          </Text>
        </Column>
      </ScreenContent>
    </Screen>
  );
}
