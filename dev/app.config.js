// The dev entry is served to the development build of the root project, and to a browser.
export default {
  name: 'Holdfast',
  slug: 'holdfast',
  scheme: 'holdfast',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  extra: { router: { sitemap: false } },
};
