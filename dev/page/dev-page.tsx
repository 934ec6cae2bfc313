import type { ReactElement } from 'react';

import { Screen, ScreenScroll } from '@/components/ui/screen';

import { CloudPanel } from './cloud-panel';
import { LocalPanel } from './local-panel';
import { NetworkPanel } from './network-panel';
import { NotifierPanel } from './notifier-panel';
import { PairingPanel } from './pairing-panel';
import { PremiumPanel } from './premium-panel';

export function DevPage(): ReactElement {
  return (
    <Screen title="Stand-ins" subtitle="What a browser lacks, and their switches">
      <ScreenScroll>
        <LocalPanel />
        <PremiumPanel />
        <PairingPanel />
        <NetworkPanel />
        <CloudPanel />
        <NotifierPanel />
      </ScreenScroll>
    </Screen>
  );
}
