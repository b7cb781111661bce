export const chainErrorText = {};
