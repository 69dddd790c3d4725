// Class names become styles in Metro, which Jest does not run.
module.exports = {};
