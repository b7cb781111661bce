export const lightningErrorText = {};
