export const paymentsErrorText = {};
