import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components/ui/rows';
import { useLanguage } from '@/lib/i18n';
import type { DriverDefinition } from '@/services/device-driver';

import { driverEmblem } from './integrations';

type DriverRowsProps = {
  title: string;
  definitions: readonly DriverDefinition[];
  onSelect: (definition: DriverDefinition) => void;
};

export function DriverRows({ title, definitions, onSelect }: DriverRowsProps): ReactElement {
  const language = useLanguage();
  return (
    <RowGroup title={title}>
      {definitions.map((definition) => (
        <Row
          key={definition.id}
          {...driverEmblem(definition)}
          label={definition.title[language]}
          detail={definition.description[language]}
          onPress={() => onSelect(definition)}
        />
      ))}
    </RowGroup>
  );
}
