import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type IconName } from '../../components';
import { useAppNavigation } from '../../lib/navigation';

type Props = Pick<ComponentProps<typeof EmptyState>, 'variant'> & {
  /** What the guest gets by signing in. */
  message: string;
  icon?: IconName;
};

/** Takes the place of personal data for a guest. */
export function SignInPrompt({ icon = 'account-outline', ...props }: Props) {
  const { t } = useTranslation('signIn');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={icon}
      title={t('prompt.title')}
      action={{ label: t('prompt.action'), onPress: () => navigation.navigate('SignIn') }}
      {...props}
    />
  );
}
