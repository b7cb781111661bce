const unreadableMerchants = {
  title: 'Couldn’t load the places',
  message: 'The list of places in this app can’t be read. Your funds are not affected.',
};
const ignoredMessage = {
  title: 'Request ignored',
  message: 'A page asked for something that the shop doesn’t allow. Nothing was paid.',
};

export const placesErrorText = {
  MERCHANT_FILE_INVALID: unreadableMerchants,
  MERCHANT_EXPORT_INVALID: unreadableMerchants,
  SHOP_ORIGIN_UNTRUSTED: ignoredMessage,
  SHOP_MESSAGE_INVALID: ignoredMessage,
  SHOP_ORDER_INVALID: {
    title: 'This order can’t be paid',
    message: 'The shop sent a request that Holdfast can’t read. Nothing was paid. Check out again.',
  },
};
