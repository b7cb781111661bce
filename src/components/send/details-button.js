import { useRouter } from 'expo-router';

import { GlassButton } from '../glass/glass-button.js';

/** Leaves the flow for the details of an activity. */
export function DetailsButton({ walletId, activityId }) {
  const router = useRouter();
  const route = { pathname: '/activity/[id]', params: { id: activityId, walletId } };
  return <GlassButton label="Details" variant="plain" onPress={() => router.replace(route)} />;
}
