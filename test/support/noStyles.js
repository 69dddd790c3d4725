// Stands in for a CSS import. nativeStyles.ts registers the styles.
module.exports = {};
