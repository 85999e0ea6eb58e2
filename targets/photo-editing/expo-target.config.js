const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'photo-editing',
  name: 'WordlightPhotoEditing',
  displayName: config.name,
  bundleIdentifier: '.photo-editing',
  deploymentTarget: '16.4',
  frameworks: ['ImageIO', 'SwiftUI', 'Vision'],
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
