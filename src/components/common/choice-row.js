import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles } from '../../providers/theme.js';
import { Icon } from './icon.js';
import { ListRow } from './list-row.js';

/** One option of a single choice. */
export function ChoiceRow({ isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<CheckMark isChecked={isSelected} />}
      {...props}
    />
  );
}

export function CheckMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} color="background" strokeWidth={3.4} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.muted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.foreground, backgroundColor: colors.foreground },
}));
