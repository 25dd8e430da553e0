const { createAppConfig } = require("../app.shared");

const config = createAppConfig("..");

module.exports = { ...config, experiments: { ...config.experiments, typedRoutes: false } };
