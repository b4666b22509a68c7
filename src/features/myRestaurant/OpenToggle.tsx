import { useTranslation } from 'react-i18next';

import type { ManagedRestaurant } from '../../api/generated';
import { Row, Switch, Text } from '../../components';
import { maxFontScales } from '../../theme';
import { showErrorToast } from '../session/showErrorToast';
import { useUpdateRestaurantSettings } from './myRestaurantQueries';

export function OpenToggle({ restaurant }: { restaurant: ManagedRestaurant }) {
  const { t } = useTranslation('board');
  const update = useUpdateRestaurantSettings(restaurant.id);
  const isSwitchedOn = update.isPending ? update.variables.isOpen === true : restaurant.isOpen;
  const isOpen = isSwitchedOn && !restaurant.isSuspended;
  return (
    <Row>
      <Text
        variant="label"
        maxFontSizeMultiplier={maxFontScales.bar}
        color={isOpen ? 'success' : 'textSecondary'}
      >
        {t(isOpen ? 'toggle.open' : 'toggle.closed')}
      </Text>
      <Switch
        value={isOpen}
        isDisabled={restaurant.isSuspended}
        accessibilityLabel={t('toggle.label')}
        onChange={value => update.mutate({ isOpen: value }, { onError: showErrorToast })}
      />
    </Row>
  );
}
