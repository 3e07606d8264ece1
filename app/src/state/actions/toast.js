import { randomUUID } from 'expo-crypto';

import { toastState } from '@/state/atoms';

export const showToast = ({ set }, message, action) =>
  set(toastState, { id: randomUUID(), message, action });
