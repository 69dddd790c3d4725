const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for the push entitlement. Local reminders do not need it. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
