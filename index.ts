import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createPhone } from '@/device/phone';

// The splash stays until the stored appearance is known, so dark never starts with a light frame.
void preventAutoHideAsync();

const device = createPhone();
registerRootComponent(() => createElement(App, { device }));
