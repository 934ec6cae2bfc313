import type { Notifier } from '@/services/notifier';

export function standInNotifier(): Notifier {
  return {};
}
