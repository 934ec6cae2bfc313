import { mdiFloorPlan, mdiMagnifyClose, mdiSproutOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { joinFacts } from '@/components/controls/words';
import { kindName, kindOf } from '@/components/devices/kinds';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/rows';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { type Finding, searchPlan } from '@/domain/plan/search';
import type { ColorRole } from '@/lib/theme/palette';
import { useHomeView } from '@/stores/hooks';

import type { Selection } from './selection';

type SearchProps = { onFind: (selection: Selection) => void };

const MOST_SHOWN = 30;

function tileOf({ item }: Finding): { icon: string; tint: ColorRole } {
  if ('kind' in item) return kindOf(item);
  return 'type' in item ? { icon: mdiSproutOutline, tint: 'accent' } : { icon: mdiFloorPlan, tint: 'dashed' };
}

function Search({ onFind }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const view = useHomeView((all) => all);
  const findings = searchPlan(view, query, kindName);
  return (
    // Of one height, so that the field stays put while the list shrinks.
    <View className="gap-2" style={{ minHeight: height * 0.75 }}>
      <SearchField autoFocus label={t('plan.search.field')} value={query} onChangeText={setQuery} />
      <View>
        {findings.slice(0, MOST_SHOWN).map((finding) => {
          const { item, whereabouts } = finding;
          const { icon, tint } = tileOf(finding);
          const isUnplaced = 'kind' in item && item.position === null;
          return (
            <Row
              key={item.id}
              icon={icon}
              tint={tint}
              label={item.name}
              detail={joinFacts(isUnplaced ? [t('plan.search.unplaced')] : whereabouts) || undefined}
              className="min-h-14 px-1 py-1.5"
              onPress={() => {
                Keyboard.dismiss();
                onFind({ type: 'kind' in item ? 'device' : 'area', id: item.id });
              }}
            />
          );
        })}
      </View>
      {findings.length > MOST_SHOWN && (
        <Text variant="caption" className="text-center">
          {t('plan.search.more')}
        </Text>
      )}
      {findings.length === 0 && query.trim() !== '' && (
        <EmptyState icon={mdiMagnifyClose} title={t('plan.search.none')} message={t('plan.search.noneHint')} />
      )}
    </View>
  );
}

export function SearchSheet({
  visible,
  onClose,
  onFind,
}: SearchProps & { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('common.search')} onClose={onClose}>
      <Search
        onFind={(selection) => {
          onClose();
          onFind(selection);
        }}
      />
    </Sheet>
  );
}
