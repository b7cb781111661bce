import { useOpenPayment } from '../send/use-open-payment.js';
import { ScanView } from './scan-view.js';

/** The scanner that Home opens. The send flow takes its place. */
export function ScanScreen() {
  const openPayment = useOpenPayment();
  return (
    <ScanView leading="close" onRequest={(input) => openPayment({ ...input, isReplacing: true })} />
  );
}
