import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Route from 'lucide-react-native/icons/route';

import { ListRow } from '../common/list-row.js';
import { Section } from '../common/section.js';

/** What choosing a server means for the user's privacy and money. */
export function ServerFacts() {
  return (
    <Section hasDividers>
      <ListRow
        icon={Eye}
        title="It sees your addresses"
        subtitle="And your IP address. Your own server is the most private."
      />
      <ListRow
        icon={KeyRound}
        title="It can’t spend"
        subtitle="Your keys never leave this phone."
      />
      <ListRow
        icon={Route}
        title="No other is used"
        subtitle="If it is down, Holdfast waits for it."
      />
    </Section>
  );
}
