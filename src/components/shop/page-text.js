/** The words for each key of STOREFRONT_PATHS. */
export const PAGE_TEXT = {
  giftCards: { title: 'Gift cards', message: 'For the shops you already use' },
  topUps: { title: 'Mobile top-ups', message: 'Airtime and data' },
  flights: { title: 'Flights', message: 'Airline credit' },
  gaming: { title: 'Gaming credits', message: 'Console, PC and mobile' },
  esims: { title: 'eSIMs', message: 'Mobile data abroad' },
  groceries: { title: 'Groceries', message: 'Supermarket gift cards' },
  foodDelivery: { title: 'Food delivery', message: 'Dinner at your door' },
  streaming: { title: 'Streaming', message: 'Films, series and music' },
  travel: { title: 'Hotels and travel', message: 'Stays, trains and rides' },
  electronics: { title: 'Electronics', message: 'Phones, computers and audio' },
};
