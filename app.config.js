module.exports = {
  name: 'Unlatch',
  slug: 'unlatch',
  scheme: 'unlatch',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};
