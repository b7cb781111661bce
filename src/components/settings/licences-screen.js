import licences from '../../../assets/licences.json';
import { ListRow } from '../common/list-row.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { Text } from '../common/text.js';

export function LicencesScreen() {
  return (
    <Screen title="Licences">
      <Text color="muted">
        Holdfast is open source under the MIT licence. Merchant data is © OpenStreetMap
        contributors, via BTC Map, under the Open Database License.
      </Text>
      <Section title="Built with" hasDividers>
        {licences.map(({ name, licence, copyright }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={[licence, copyright].filter(Boolean).join(' · ')}
          />
        ))}
      </Section>
    </Screen>
  );
}
