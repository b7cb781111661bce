import { StyleSheet } from 'react-native';

import { CARD_RADIUS } from '../../lib/metrics.js';
import { GlassView } from './glass-view.js';

/** A panel. With `hasRows` its children bring their own vertical padding. */
export function GlassCard({ hasRows = false, style, ...props }) {
  return <GlassView style={[styles.card, hasRows && styles.rows, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, paddingHorizontal: 18, paddingVertical: 16 },
  rows: { paddingVertical: 2 },
});
