export const securityErrorText = {};
