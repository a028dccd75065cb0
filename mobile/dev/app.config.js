const { expo } = require('../app.json');

const { name, slug, scheme, orientation, userInterfaceStyle } = expo;

module.exports = { name, slug, scheme, orientation, userInterfaceStyle, platforms: [...expo.platforms, 'web'] };
