import { Platform } from 'react-native';

// Required, not imported: the phone's adapters crash a web page as they load.
if (Platform.OS === 'web') require('./browserEntry');
else require('./phoneEntry');
