import { useRouter } from 'expo-router';

import { ServerForm } from '../server/server-form.js';

// The route exists only before there is a PIN to ask for.
const authorizeChange = async () => true;

/** Chooses the server before a restore, so that no other server sees the wallet's addresses. */
export function ChooseServerScreen() {
  const router = useRouter();
  return <ServerForm authorizeChange={authorizeChange} onSaved={() => router.back()} />;
}
