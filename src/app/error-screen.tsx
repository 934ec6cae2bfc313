import { mdiHomeAlertOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Sky } from '@/components/ui/sky';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center">
      <Sky />
      <EmptyState
        icon={mdiHomeAlertOutline}
        tint="tintThermostat"
        title={t('shell.error.title')}
        message={t('shell.error.message')}
      >
        <Button label={t('shell.error.action')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
