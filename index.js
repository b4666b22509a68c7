import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { deviceServices } from './src/device/deviceServices';

function Root() {
  return <App services={deviceServices} />;
}

registerRootComponent(Root);
