import { useTranslation } from 'react-i18next';

import type { OpeningStep } from '../../api/generated';
import { Column, type IconName, ListCard, ListRow, SectionHeader } from '../../components';
import { useAppNavigation } from '../../lib/navigation';

export function OpeningChecklist({ missingSteps }: { missingSteps: OpeningStep[] }) {
  const { t } = useTranslation('myRestaurant');
  const navigation = useAppNavigation();
  const steps: { step: OpeningStep; icon: IconName; onPress: () => void }[] = [
    {
      step: 'verification',
      icon: 'shield-check-outline',
      onPress: () => navigation.navigate('RestaurantStatus'),
    },
    {
      step: 'menu',
      icon: 'silverware-fork-knife',
      onPress: () => navigation.popTo('Tabs', { screen: 'Menu' }),
    },
    { step: 'hours', icon: 'clock-outline', onPress: () => navigation.navigate('OpeningHours') },
  ];

  return (
    <Column gap="md">
      <SectionHeader
        title={t('checklist.title')}
        detail={t('checklist.progress', {
          done: steps.length - missingSteps.length,
          total: steps.length,
        })}
      />
      <ListCard>
        {steps.map(({ step, icon, onPress }) => {
          const isDone = !missingSteps.includes(step);
          return (
            <ListRow
              key={step}
              icon={isDone ? 'check' : icon}
              tone={isDone ? 'success' : 'primary'}
              title={t(`checklist.${step}.title`)}
              subtitle={t(isDone ? 'checklist.done' : `checklist.${step}.hint`)}
              onPress={isDone ? undefined : onPress}
            />
          );
        })}
      </ListCard>
    </Column>
  );
}
