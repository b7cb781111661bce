import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { Screen } from '../common/screen.js';
import { useSendFlow } from './send-flow-context.js';

/** A step of the send flow. Any step can come first, and the first one closes the flow. */
export function StepScreen(props) {
  const navigation = useNavigation();
  const { closeFlow } = useSendFlow();
  const [isFirst] = useState(() => navigation.getState().routes.length === 1);
  return (
    <Screen
      leading={isFirst ? 'close' : 'back'}
      onLeave={isFirst ? closeFlow : undefined}
      {...props}
    />
  );
}
