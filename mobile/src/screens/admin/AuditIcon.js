import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';
import EyeIcon from 'lucide-react-native/icons/eye';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LogInIcon from 'lucide-react-native/icons/log-in';
import PillIcon from 'lucide-react-native/icons/pill';
import Settings2Icon from 'lucide-react-native/icons/settings-2';
import ShareIcon from 'lucide-react-native/icons/share';
import WalletIcon from 'lucide-react-native/icons/wallet';

import { Icon, View } from '../../components';
import { tones } from '../../constants/theme';

/** The first category whose pattern matches the action applies. */
const CATEGORIES = [
  { pattern: /^session\./, icon: LogInIcon, tone: 'neutral' },
  { pattern: /^ai\.|\.export$/, icon: ShareIcon, tone: 'warning' },
  { pattern: /^chart\.|\.(open|list)/, icon: EyeIcon, tone: 'info' },
  { pattern: /^(member|accountLink|module|subscription)\.|Credentials/, icon: KeyRoundIcon, tone: 'caution' },
  { pattern: /^(bill|charge)\./, icon: WalletIcon, tone: 'success' },
  { pattern: /^(prescription|stock|item|transfer|goodsReceipt)\./, icon: PillIcon, tone: 'success' },
  { pattern: /^(facility|unit|bed|priceList|billingSettings|syncJob)\./, icon: Settings2Icon, tone: 'neutral' },
];
const CARE_CATEGORY = { icon: ClipboardPenIcon, tone: 'success' };

/** Tells reads, exports, permission changes and other writes apart at a glance. The row's text says the same. */
export function AuditIcon({ action }) {
  const { icon, tone } = CATEGORIES.find(({ pattern }) => pattern.test(action)) ?? CARE_CATEGORY;
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      width={32}
      height={32}
      alignItems="center"
      justifyContent="center"
      borderRadius={10}
      backgroundColor={backgroundColor}
    >
      <Icon icon={icon} size={16} color={color} />
    </View>
  );
}
