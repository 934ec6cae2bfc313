import { type ReactElement, useEffect, useState } from 'react';

import { PlanPreview } from '@/components/plan/plan-preview';
import { useLanguage } from '@/lib/i18n';
import { createDemoHome } from '@/stores/demo-home';
import type { Home } from '@/stores/home';
import { HomeContext, useSession } from '@/stores/hooks';

/** The demo's plan, alive, as a picture of what the app is for. */
export function Showcase(): ReactElement | null {
  const { services, wakefulness } = useSession();
  const language = useLanguage();
  const [home, setHome] = useState<Home | null>(null);
  useEffect(() => {
    const opening = createDemoHome(services.demo, language, { wakefulness, newId: services.newId });
    void opening.then(setHome);
    return () => void opening.then((opened) => opened.dispose());
  }, [services, wakefulness, language]);
  return (
    home && (
      <HomeContext value={home}>
        <PlanPreview />
      </HomeContext>
    )
  );
}
