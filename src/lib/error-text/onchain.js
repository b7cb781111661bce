export const onchainErrorText = {};
