import { mdiPlayCircleOutline, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumOffer } from '@/components/premium/premium-offer';
import { useAllows, usePremiumGate } from '@/components/premium/use-premium';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { RoundButton } from '@/components/ui/round-button';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import type { Idea } from '@/domain/scenarios/ideas';
import { useAppNavigation } from '@/lib/navigation';
import { useHomeView } from '@/stores/hooks';

import { CardGrid } from './card-grid';
import { IdeaCards } from './idea-cards';
import { ScenarioCard } from './scenario-card';

/** An owner with more scenarios than this needs no suggestions. */
const IDEAS_UP_TO = 3;

export function ScenariosScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const gate = usePremiumGate();
  const isAllowed = useAllows('scenarios');
  const scenarios = useHomeView((view) => view.scenarios);
  const count = scenarios.length;
  const create = (idea?: Idea): void =>
    gate('scenarios', () => navigation.navigate('ScenarioEditor', idea && { idea }));

  return (
    <Screen
      title={t('shell.sections.Scenarios')}
      subtitle={count > 0 ? t('scenarios.count', { count }) : undefined}
      leading="menu"
      actions={<RoundButton tone="accent" icon={mdiPlus} label={t('scenarios.new')} onPress={() => create()} />}
    >
      <ScreenScroll className="max-w-[1280px]">
        <PremiumOffer feature="scenarios" />
        {!isAllowed && count > 0 && <Notice message={t('scenarios.keptLocked')} />}
        {isAllowed && count === 0 && (
          <EmptyState
            icon={mdiPlayCircleOutline}
            title={t('scenarios.empty.title')}
            message={t('scenarios.empty.message')}
          >
            <Button label={t('scenarios.empty.action')} onPress={() => create()} />
          </EmptyState>
        )}
        {(['manual', 'automatic'] as const).map((section) => (
          <CardGrid key={section} title={t(`scenarios.sections.${section}`)} minCardWidth={320} maxColumns={3}>
            {scenarios
              .filter(({ trigger }) => (trigger === null) === (section === 'manual'))
              .map((scenario) => (
                <ScenarioCard key={scenario.id} scenario={scenario} />
              ))}
          </CardGrid>
        ))}
        {(count <= IDEAS_UP_TO || !isAllowed) && <IdeaCards onChoose={create} />}
        <Notice message={t('scenarios.whileOpen')} />
      </ScreenScroll>
    </Screen>
  );
}
