import type { Integration } from '@domaplan/records';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

const PATIENCE_MS = 8_000;

/** True once a search has run long enough for finding nothing to be news. */
export function useHasWaited(): boolean {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasWaited;
}

export function NumberedCard({ title, lines }: { title: string; lines: readonly string[] }): ReactElement {
  return (
    <Card className="gap-3">
      <Text role="heading" variant="label">
        {title}
      </Text>
      {lines.map((line, at) => (
        <View key={line} className="flex-row items-start gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-sunken">
            <Text variant="tiny">{at + 1}</Text>
          </View>
          <Text className="flex-1 pt-px text-quiet">{line}</Text>
        </View>
      ))}
    </Card>
  );
}

/** What to try when nothing is found. */
export function Tips({ topic }: { topic: Integration | 'discovery' }): ReactElement {
  const { t } = useTranslation();
  const lines = Object.values(t(`pairing.tips.${topic}`, { returnObjects: true }));
  return <NumberedCard title={t('pairing.tips.title')} lines={lines} />;
}
