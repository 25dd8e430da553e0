const { createAppConfig } = require("../app.shared");

const config = createAppConfig("..");

module.exports = {
  ...config,
  // Expo takes no favicon from outside the project's folder.
  web: { ...config.web, favicon: undefined },
  experiments: { ...config.experiments, typedRoutes: false },
};
