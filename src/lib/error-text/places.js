export const placesErrorText = {};
