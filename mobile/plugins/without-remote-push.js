const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for Apple's push entitlement. Genba's notifications are all local, and
// the entitlement would make every build need a push-enabled provisioning profile.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
