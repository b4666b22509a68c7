import { useTranslation } from 'react-i18next';

import { type IconName, ListRow } from '../../../components';
import { type AdminActionName, requiresReason } from './adminActions';

type ActionRowProps = { actionName: AdminActionName; icon: IconName; onPress: () => void };

export function ActionRow({ actionName, icon, onPress }: ActionRowProps) {
  const { t } = useTranslation('admin');
  const tone = requiresReason(actionName) ? 'error' : 'success';
  return (
    <ListRow
      title={t(`actions.${actionName}.label`)}
      titleColor={tone}
      icon={icon}
      tone={tone}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
