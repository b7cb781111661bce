import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Notice } from '../common/notice.js';

export function OtherPhoneWarning() {
  return (
    <Notice
      accessible
      icon={TriangleAlert}
      color="onchain"
      title="Still using another phone?"
      message="This closes its channels too. If you have it, use Move to savings there instead."
    />
  );
}
