import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useApplication } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { StatusView } from '../common/status-view.js';
import { ToggleRow } from '../common/toggle-row.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';

/**
 * Erases a wallet that a launch could not open. It takes no PIN: iOS keeps the keys through a
 * reinstall, so this is the only way out for someone who has neither the PIN nor the words.
 */
export function StartOverScreen() {
  const { security } = useApplication();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const wipe = useAction(security.wipe);
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={wipe.error} />
          <GlassButton
            variant="destructive"
            label="Erase and start over"
            isDisabled={!isAcknowledged}
            isBusy={wipe.isPending}
            onPress={wipe.run}
          />
        </>
      }
    >
      <StatusView
        icon={Trash2}
        color="destructive"
        title="Erase the old wallet?"
        message="Its keys and data are deleted from this phone. This cannot be undone."
      />
      <GlassCard hasRows>
        <ToggleRow
          title="I understand"
          subtitle="Without its 12 words, any bitcoin in it is lost for good."
          isOn={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </GlassCard>
    </Screen>
  );
}
