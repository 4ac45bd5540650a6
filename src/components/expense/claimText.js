// Icons and text for a claim. A draft may lack its category, description and amount.
import { formatAmount, formatDate, i18n } from '../../i18n';

export const CATEGORY_ICONS = {
  travel: 'bag-suitcase-outline',
  meals: 'silverware-fork-knife',
  accommodation: 'bed-outline',
  equipment: 'toolbox-outline',
  other: 'tag-outline',
};

export const getCategoryIcon = ({ category }) => CATEGORY_ICONS[category] ?? 'receipt-text-outline';

export const formatCategory = category => i18n.t(`expenses:categories.${category ?? 'none'}`);

export const formatClaimTitle = ({ description }) => description || i18n.t('expenses:untitled');

export const formatClaimSubtitle = ({ category, date }) =>
  `${formatCategory(category)} · ${formatDate(date)}`;

export const formatClaimAmount = ({ amountMinor, currency }) =>
  amountMinor ? formatAmount(amountMinor, currency) : '–';
