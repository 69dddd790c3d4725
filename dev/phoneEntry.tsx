import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createPhone } from '@/device/phone';

import { straightLineEstimator } from './straightLineEstimator';

const device = { ...createPhone(), routes: straightLineEstimator };
registerRootComponent(() => <App device={device} />);
