import { useRouter } from 'expo-router';

import { ScanView } from '../scan/scan-view.js';
import { useSubmitRequest } from './use-submit-request.js';

/** The scanner inside the send flow. */
export function ScanStep() {
  const router = useRouter();
  const submitRequest = useSubmitRequest();
  return <ScanView leading="back" onRequest={(input) => router.replace(submitRequest(input))} />;
}
