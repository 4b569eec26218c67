import { useTranslation } from 'react-i18next';

import { getStockAlert } from '../../domain/stock';
import { Tag } from '../Tag';

const ALERT_LOOKS = {
  low: { tone: 'accent', icon: 'arrow-down' },
  out: { tone: 'danger', icon: 'package-variant-closed-remove' },
  negative: { tone: 'danger', icon: 'alert-outline' },
};

/** Renders nothing for a level that needs no attention. */
export function StockAlertTag({ level }) {
  const { t } = useTranslation();
  const alert = getStockAlert(level);
  return alert ? <Tag {...ALERT_LOOKS[alert]} label={t(`stock.alerts.${alert}`)} /> : null;
}
