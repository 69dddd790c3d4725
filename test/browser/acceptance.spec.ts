import * as scenarios from '../acceptance';
import { test } from './app';

for (const define of Object.values(scenarios)) define(test);
