export const hardwareErrorText = {};
