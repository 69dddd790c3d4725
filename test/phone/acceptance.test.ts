import * as scenarios from '../acceptance';
import { appTest } from '../support/renderApp';

for (const define of Object.values(scenarios)) define(appTest);
