export const ruleRoutes = {};
