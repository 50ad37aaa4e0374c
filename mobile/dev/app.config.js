export default {
  name: 'Sefer',
  slug: 'sefer-preview',
  scheme: 'sefer',
  version: '1.0.0',
  platforms: ['web'],
  extra: { contactEmail: 'contact@sefer.test' },
};
