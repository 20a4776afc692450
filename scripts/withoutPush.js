const { withEntitlementsPlist } = require('expo/config-plugins');

// Reminders are local, but expo-notifications asks for the push entitlement whether or not it is used.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
