import { router } from 'expo-router';

export function openActivity({ id, walletId }) {
  router.push({ pathname: '/activity/[id]', params: { id, walletId } });
}
