import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import Glasses from 'lucide-react-native/icons/glasses';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Printer from 'lucide-react-native/icons/printer';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import Tent from 'lucide-react-native/icons/tent';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';

/** The glyph of each icon name in the category table. */
export const CATEGORY_ICONS = {
  art: Palette,
  atm: Banknote,
  attraction: Ticket,
  bakery: Croissant,
  bar: Beer,
  bike: Bike,
  boat: Sailboat,
  books: BookOpen,
  business: Briefcase,
  cafe: Coffee,
  camping: Tent,
  car: Car,
  clothing: Shirt,
  community: Users,
  education: GraduationCap,
  electronics: Laptop,
  exchange: ArrowLeftRight,
  fastFood: Sandwich,
  finance: Landmark,
  fitness: Dumbbell,
  fuel: Fuel,
  furniture: Armchair,
  games: Gamepad2,
  garden: Sprout,
  gift: Gift,
  groceries: ShoppingBasket,
  hair: Scissors,
  health: Stethoscope,
  home: House,
  hotel: BedDouble,
  iceCream: IceCreamCone,
  jewellery: Gem,
  legal: Scale,
  music: Music,
  optician: Glasses,
  other: MapPin,
  pets: PawPrint,
  pharmacy: Pill,
  photo: Camera,
  pizza: Pizza,
  print: Printer,
  restaurant: Utensils,
  shop: Store,
  spa: Sparkles,
  sports: Trophy,
  tools: Wrench,
  travel: Luggage,
  wine: Wine,
};
