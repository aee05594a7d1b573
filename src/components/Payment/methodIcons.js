import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Gift from 'lucide-react-native/icons/gift';

export const METHOD_ICONS = {
  cash: Banknote,
  card_external: CreditCard,
  gift_card: Gift,
  check: FilePenLine,
  other: Ellipsis,
};
