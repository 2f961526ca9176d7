import { registerRootComponent } from 'expo';

import '@/app/strictScripts';
import { App } from '@/app/App';

registerRootComponent(App);
