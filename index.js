import { registerRootComponent } from 'expo';

import { deviceAdapters } from './src/adapters';
import { createRootComponent } from './src/createRootComponent';

registerRootComponent(createRootComponent(deviceAdapters, process.env.EXPO_PUBLIC_API_URL));
