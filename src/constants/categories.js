import Building2 from 'lucide-react-native/icons/building-2';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Fuel from 'lucide-react-native/icons/fuel';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Heater from 'lucide-react-native/icons/heater';
import Landmark from 'lucide-react-native/icons/landmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Store from 'lucide-react-native/icons/store';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

/** Names are at `merchantCategories.<key>.one` and `.many` in the common namespace. */
export const MERCHANT_CATEGORY_ICONS = {
  supermarket: ShoppingBasket,
  pharmacy: Pill,
  fuel: Fuel,
  auto_parts: Wrench,
  mobile: Smartphone,
  utility: Lightbulb,
  taxi: CarTaxiFront,
  restaurant: Utensils,
  parking: SquareParking,
  clothing: Shirt,
  cinema: Clapperboard,
  other_local: Store,
  other: Globe,
};

/** In display order. Names are at `billerCategories.<key>` in the common namespace. */
export const BILLER_CATEGORY_STYLES = {
  mobile: { icon: Smartphone, tone: 'info' },
  utilities: { icon: Lightbulb, tone: 'warning' },
  internet: { icon: Wifi, tone: 'info' },
  tv: { icon: Tv, tone: 'info' },
  telephone: { icon: Phone, tone: 'info' },
  government: { icon: Landmark, tone: 'warning' },
  insurance: { icon: ShieldCheck, tone: 'accent' },
  parking: { icon: SquareParking, tone: 'info' },
  public_services: { icon: Building2, tone: 'warning' },
  education: { icon: GraduationCap, tone: 'accent' },
  charity: { icon: HeartHandshake, tone: 'accent' },
};

const UTILITY_STYLES = {
  electricity: { icon: Zap, tone: 'warning' },
  gas: { icon: Flame, tone: 'info' },
  water: { icon: Droplets, tone: 'info' },
  heating: { icon: Heater, tone: 'warning' },
};

/** Returns the `{ icon, tone }` of a biller's icon tile. */
export const getBillerStyle = (biller) =>
  UTILITY_STYLES[biller.utility_kind] ?? BILLER_CATEGORY_STYLES[biller.category];
