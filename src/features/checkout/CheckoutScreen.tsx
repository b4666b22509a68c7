import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components';
import type { ScreenProps } from '../../lib/navigation';
import { useBasket } from '../basket/basketStore';
import { useUser } from '../session/sessionStore';
import { SignInPrompt } from '../signIn/SignInPrompt';
import { CheckoutForm } from './CheckoutForm';

export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation('checkout');
  const basket = useBasket();
  const user = useUser();

  function renderContent() {
    if (user === null) {
      return <SignInPrompt message={t('signInPrompt')} />;
    }
    if (basket === null) {
      const onPress = () => navigation.popTo('Tabs', { screen: 'Home' });
      return (
        <EmptyState
          icon="shopping-outline"
          title={t('empty.title')}
          action={{ label: t('empty.action'), onPress }}
        />
      );
    }
    return (
      <CheckoutForm
        customerId={user.id}
        basket={basket}
        addressId={route.params?.addressId}
        onSelectAddress={addressId => navigation.setParams({ addressId })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={basket?.restaurant.name}
        onBack={navigation.goBack}
      />
      {renderContent()}
    </Screen>
  );
}
