// Native settings come from the development build, which is made from the root's app.config.js.
module.exports = {
  name: 'Unlatch',
  slug: 'unlatch',
  scheme: 'unlatch',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  extra: { privacyPolicyUrl: process.env.PRIVACY_POLICY_URL },
};
