// Uniwind compiles stylesheets in Metro, so Jest has none.
module.exports = {};
