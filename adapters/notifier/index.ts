import type { Notifier } from '@/services/notifier';

export function createNotifier(): Notifier {
  return {};
}
