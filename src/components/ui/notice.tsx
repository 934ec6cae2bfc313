import { mdiAlertCircleOutline, mdiAlertOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const LEVELS = {
  info: { fill: 'bg-sunken', text: 'text-quiet', color: 'quiet', icon: mdiInformationOutline },
  warning: { fill: 'bg-warning-fill', text: 'text-warning', color: 'warning', icon: mdiAlertOutline },
  error: { fill: 'bg-danger-fill', text: 'text-danger', color: 'danger', icon: mdiAlertCircleOutline },
} as const;

type NoticeProps = { level?: keyof typeof LEVELS; message: string; children?: ReactNode; className?: string };

/** A message that stays in place, with an optional button under it. */
export function Notice({ level = 'info', message, children, className }: NoticeProps): ReactElement {
  const { fill, text, color, icon } = LEVELS[level];
  useAnnouncement(level === 'error' ? message : undefined);
  return (
    <View
      role={level === 'error' ? 'alert' : undefined}
      className={twMerge('gap-3 rounded-2xl p-3.5', fill, className)}
    >
      <View className="flex-row gap-2.5">
        <Icon path={icon} size={20} color={color} />
        <Text className={twMerge('flex-1 font-medium text-[14px] leading-[20px]', text)}>{message}</Text>
      </View>
      {children}
    </View>
  );
}
