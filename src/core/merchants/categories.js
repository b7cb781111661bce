// BTC Map names a category by a Material icon. Each row is [label, icon, identifiers, synonyms];
// the label and the synonyms are searchable.
const CATEGORY_ROWS = [
  ['Restaurant', 'restaurant', 'restaurant tapas cooking outdoor_grill', 'food dinner lunch'],
  ['Fast food', 'fastFood', 'lunch_dining', 'burger takeaway restaurant'],
  ['Pizza', 'pizza', 'local_pizza', 'food restaurant'],
  ['Café', 'cafe', 'local_cafe coffee emoji_food_beverage', 'coffee tea'],
  ['Bakery', 'bakery', 'bakery_dining cake', 'food bread'],
  ['Ice cream', 'iceCream', 'icecream', 'food'],
  ['Bar', 'bar', 'local_bar sports_bar wine_bar nightlife', 'pub drinks'],
  ['Liquor store', 'wine', 'liquor', 'wine beer'],
  ['Groceries', 'groceries', 'local_grocery_store shopping_cart', 'grocery supermarket'],
  ['Shop', 'shop', 'storefront local_mall', 'store'],
  ['Gifts and toys', 'gift', 'card_giftcard toys bedroom_baby', 'shop'],
  ['Clothing', 'clothing', 'checkroom footprint', 'clothes shop'],
  ['Jewellery and watches', 'jewellery', 'diamond watch', 'jewelry shop'],
  ['Books and news', 'books', 'menu_book newspaper', 'shop'],
  ['Furniture', 'furniture', 'chair dresser', 'shop'],
  ['Flowers and garden', 'garden', 'local_florist potted_plant grass', 'florist'],
  ['Tobacco and vapes', 'shop', 'smoking_rooms vaping_rooms', 'shop'],
  ['Adult shop', 'shop', '18_up_rating', ''],
  ['Electronics', 'electronics', 'computer smartphone dns cell_tower', 'computer phone'],
  ['Games', 'games', 'games videogame_asset casino', ''],
  ['ATM', 'atm', 'local_atm', 'cash'],
  ['Currency exchange', 'exchange', 'currency_exchange', ''],
  ['Finance', 'finance', 'attach_money account_balance', ''],
  ['Fuel station', 'fuel', 'local_gas_station', 'gas petrol'],
  ['Car services', 'car', 'car_repair directions_car local_car_wash car_rental minor_crash', ''],
  ['Parking', 'car', 'local_parking', ''],
  ['Taxi and transport', 'car', 'local_taxi airport_shuttle commute', ''],
  ['Bikes and motorbikes', 'bike', 'pedal_bike two_wheeler', 'bicycle'],
  ['Boats', 'boat', 'directions_boat sailing', ''],
  ['Hotel', 'hotel', 'hotel', 'stay accommodation hostel'],
  ['Holiday home', 'home', 'chalet cottage', 'stay accommodation'],
  ['Camping', 'camping', 'camping', 'stay accommodation'],
  ['Travel and tours', 'travel', 'tour luggage flight_takeoff info beach_access', ''],
  ['Attraction', 'attraction', 'attractions museum castle park nature_people stadium', ''],
  ['Entertainment', 'attraction', 'celebration local_movies', ''],
  ['Hair and beauty', 'hair', 'content_cut', 'barber hairdresser salon'],
  ['Spa and wellness', 'spa', 'spa sauna', 'beauty massage'],
  ['Tattoo studio', 'art', 'colorize', ''],
  ['Health', 'health', 'medical_services local_hospital surgical', 'doctor clinic'],
  ['Dentist', 'health', 'dentistry', 'health'],
  ['Pharmacy', 'pharmacy', 'local_pharmacy', 'health'],
  ['Optician', 'optician', 'visibility', 'health glasses'],
  ['Fitness', 'fitness', 'fitness_center sports_martial_arts', 'gym'],
  ['Sports', 'sports', 'sports sports_score sports_soccer sports_handball golf_course', ''],
  ['Water sports', 'sports', 'pool surfing scuba_diving kitesurfing', ''],
  ['Outdoor activities', 'camping', 'paragliding directions_walk', ''],
  ['Pets and animals', 'pets', 'pets cruelty_free raven', 'vet'],
  ['Art and design', 'art', 'palette design_services architecture', ''],
  ['Photo and video', 'photo', 'photo_camera videocam', ''],
  ['Music and audio', 'music', 'music_note piano mic', ''],
  ['Education', 'education', 'school child_care', 'school'],
  ['Community', 'community', 'group groups church volunteer_activism', ''],
  ['Business', 'business', 'business engineering science translate factory warehouse', 'office'],
  ['Legal', 'legal', 'balance', 'lawyer'],
  ['Property', 'home', 'home', 'real estate'],
  ['Print and post', 'print', 'local_printshop edit local_post_office mail', ''],
  ['Hardware and building', 'tools', 'build construction hardware carpenter roofing window', ''],
  ['Home services', 'tools', 'plumbing hvac electric_bolt electrical_services lock', ''],
  ['Painter', 'tools', 'imagesearch_roller', ''],
  ['Cleaning', 'spa', 'cleaning_services local_laundry_service', 'laundry'],
  ['Farm', 'garden', 'agriculture hive', ''],
];

const OTHER_CATEGORY = { label: 'Other', icon: 'other', synonyms: '' };

const categoriesByIdentifier = new Map(
  CATEGORY_ROWS.flatMap(([label, icon, identifiers, synonyms]) => {
    const category = { label, icon, synonyms };
    return identifiers.split(' ').map((identifier) => [identifier, category]);
  }),
);

export const CATEGORY_ICON_NAMES = [
  ...new Set([...categoriesByIdentifier.values(), OTHER_CATEGORY].map(({ icon }) => icon)),
];

/** Returns `{ label, icon, synonyms }`. An identifier that is not in the table is "Other". */
export function getCategory(identifier) {
  return categoriesByIdentifier.get(identifier) ?? OTHER_CATEGORY;
}
