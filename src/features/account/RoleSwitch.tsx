import { useTranslation } from 'react-i18next';

import type { Role } from '../../api/generated';
import { Column, type IconName, RadioCard, SectionHeader } from '../../components';
import { switchRole, useActiveRole } from '../session/sessionStore';

const ROLE_OPTIONS: { role: Role; icon: IconName }[] = [
  { role: 'customer', icon: 'shopping-outline' },
  { role: 'restaurant', icon: 'storefront-outline' },
  { role: 'courier', icon: 'moped-outline' },
  { role: 'admin', icon: 'shield-check-outline' },
];

/** Renders nothing for an account that is only a customer. */
export function RoleSwitch({ roles }: { roles: Role[] }) {
  const { t } = useTranslation('account');
  const activeRole = useActiveRole();
  const options = ROLE_OPTIONS.filter(({ role }) => role === 'customer' || roles.includes(role));
  if (options.length === 1) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('roles.title')} />
      <Column role="radiogroup" aria-label={t('roles.title')} gap="sm">
        {options.map(({ role, icon }) => (
          <RadioCard
            key={role}
            icon={icon}
            title={t(`roles.${role}.title`)}
            subtitle={t(`roles.${role}.subtitle`)}
            isChecked={role === activeRole}
            onPress={() => switchRole(role)}
          />
        ))}
      </Column>
    </>
  );
}
