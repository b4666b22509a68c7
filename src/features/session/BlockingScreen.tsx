import { type ComponentProps, useEffect } from 'react';

import { EmptyState, Screen, ScreenContent } from '../../components';
import { useServices } from '../../services/ServicesContext';

/** Replaces the whole app, also when that happens at launch behind the splash screen. */
export function BlockingScreen(props: ComponentProps<typeof EmptyState>) {
  const { hideSplashScreen } = useServices();
  useEffect(() => void hideSplashScreen(), [hideSplashScreen]);
  return (
    <Screen>
      <ScreenContent>
        <EmptyState {...props} />
      </ScreenContent>
    </Screen>
  );
}
