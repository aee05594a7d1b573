import Apple from 'lucide-react-native/icons/apple';
import Banana from 'lucide-react-native/icons/banana';
import Battery from 'lucide-react-native/icons/battery';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Beer from 'lucide-react-native/icons/beer';
import BookOpen from 'lucide-react-native/icons/book-open';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Donut from 'lucide-react-native/icons/donut';
import Droplet from 'lucide-react-native/icons/droplet';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Glasses from 'lucide-react-native/icons/glasses';
import Grape from 'lucide-react-native/icons/grape';
import Hammer from 'lucide-react-native/icons/hammer';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import KeyRound from 'lucide-react-native/icons/key-round';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mail from 'lucide-react-native/icons/mail';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Package from 'lucide-react-native/icons/package';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Plug from 'lucide-react-native/icons/plug';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Soup from 'lucide-react-native/icons/soup';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Tag from 'lucide-react-native/icons/tag';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import Watch from 'lucide-react-native/icons/watch';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';

/** Tile icons by the name that `product.icon` stores, in the order of the picker. */
export const PRODUCT_ICONS = {
  apple: Apple,
  banana: Banana,
  cherry: Cherry,
  citrus: Citrus,
  grape: Grape,
  carrot: Carrot,
  salad: Salad,
  wheat: Wheat,
  bean: Bean,
  nut: Nut,
  egg: Egg,
  milk: Milk,
  beef: Beef,
  fish: Fish,
  croissant: Croissant,
  'cake-slice': CakeSlice,
  cookie: Cookie,
  donut: Donut,
  candy: Candy,
  'ice-cream-cone': IceCreamCone,
  popcorn: Popcorn,
  pizza: Pizza,
  sandwich: Sandwich,
  soup: Soup,
  utensils: Utensils,
  coffee: Coffee,
  leaf: Leaf,
  'cup-soda': CupSoda,
  'glass-water': GlassWater,
  wine: Wine,
  beer: Beer,
  droplet: Droplet,
  shirt: Shirt,
  footprints: Footprints,
  glasses: Glasses,
  watch: Watch,
  gem: Gem,
  umbrella: Umbrella,
  'shopping-bag': ShoppingBag,
  gift: Gift,
  'flower-2': Flower2,
  sprout: Sprout,
  flame: Flame,
  'book-open': BookOpen,
  mail: Mail,
  pencil: Pencil,
  puzzle: Puzzle,
  'paw-print': PawPrint,
  'spray-can': SprayCan,
  pill: Pill,
  scissors: Scissors,
  hammer: Hammer,
  wrench: Wrench,
  paintbrush: Paintbrush,
  lightbulb: Lightbulb,
  plug: Plug,
  battery: Battery,
  'key-round': KeyRound,
  package: Package,
  tag: Tag,
};
