/** The route modules, collected by Metro. */
export const routeContext = require.context('../app', true, /\.js$/);
