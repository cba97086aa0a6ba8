/** Jest transform: an imported `.svg` file is a component, as it is under Metro. */
module.exports = {
  process: () => ({
    code: "module.exports = require('react-native-svg').Svg;",
  }),
};
