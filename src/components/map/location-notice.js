import LocateOff from 'lucide-react-native/icons/locate-off';

import { Notice } from '../common/notice.js';
import { useDirectory } from './use-directory.js';

const TEXT_BY_STATUS = {
  denied: { title: 'Location is off', message: 'Allow it to see what’s near' },
  blocked: { title: 'Location is off', message: 'Allow it in phone settings' },
  unavailable: { title: 'Couldn’t find your position', message: 'Tap to try again' },
};

/** Says why the map is not centred on the user. Renders nothing when it is. */
export function LocationNotice({ onPress }) {
  const text = TEXT_BY_STATUS[useDirectory((state) => state.locationStatus)];
  return text ? <Notice icon={LocateOff} {...text} onPress={onPress} /> : null;
}
