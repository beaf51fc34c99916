import { describeSideBias } from '../../translations/reportText';
import Notice from '../adult/Notice';

export default function SideBiasNotice({ report: { sideBias } }) {
  return (
    sideBias && <Notice tone="warning" message={describeSideBias(sideBias)} />
  );
}
