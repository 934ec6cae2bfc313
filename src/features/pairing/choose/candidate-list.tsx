import { FlashList } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { kindOf, typeName } from '@/components/devices/kinds';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { groupBy } from '@/domain/group-by';
import { searchFor } from '@/domain/text';
import { useLanguage } from '@/lib/i18n';
import { GUTTER } from '@/lib/layout';

import { Radar } from '../parts/radar';
import type { Linker } from './linker';
import { SetUpOffer } from './set-up-offer';
import type { DeviceCandidate } from './use-candidates';

/** What one connection has to choose from. */
export type Offer = { title: string; candidates: readonly DeviceCandidate[]; radarIcon?: string; linker: Linker };

type Section = { title: string; members: DeviceCandidate[] };

const SEARCH_FROM = 7;

/** By the hub's rooms, and then what has no room, what is already added and what is not compatible. */
function sectionsOf(candidates: readonly DeviceCandidate[], t: TFunction, language: string): Section[] {
  const { compare } = new Intl.Collator(language, { numeric: true });
  const sorted = [...candidates].sort((a, b) => compare(a.found.name, b.found.name));
  const groups = groupBy(sorted, ({ standing, found }) => {
    if (standing === 'added' || standing === 'incompatible') return standing;
    return found.room ? 'inRoom' : 'noRoom';
  });
  const rooms = [...groupBy(groups.get('inRoom') ?? [], ({ found }) => found.room ?? '')].sort(([a], [b]) =>
    compare(a, b),
  );
  const rest = (['noRoom', 'added', 'incompatible'] as const).map((group) => {
    const needsTitle = group !== 'noRoom' || rooms.length > 0;
    return { title: needsTitle ? t(`pairing.choose.section.${group}`) : '', members: groups.get(group) ?? [] };
  });
  return [
    ...rooms.map(([title, members]) => ({ title, members })),
    ...rest.filter(({ members }) => members.length > 0),
  ];
}

function Heading({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2 pl-1">
      <Text role="heading" variant="label" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

type CandidateListProps = {
  offer: Offer;
  renderRow: (candidate: DeviceCandidate) => ReactElement;
  /** Beside the heading of a room, and of the whole list. */
  renderAction?: (members: readonly DeviceCandidate[], room?: string) => ReactNode;
};

export function CandidateList({ offer, renderRow, renderAction }: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { candidates, radarIcon, linker } = offer;
  const [query, setQuery] = useState('');
  const { shown, items } = useMemo(() => {
    const matches = searchFor(query);
    const kept = candidates.filter(({ found }) => matches(`${found.name} ${found.room ?? ''} ${typeName(found)}`));

    const sections = sectionsOf(kept, t, language);
    return { shown: kept, items: sections.flatMap((each) => [...(each.title ? [each] : []), ...each.members]) };
  }, [candidates, query, t, language]);

  function renderItem({ item }: { item: Section | DeviceCandidate }): ReactElement {
    if ('found' in item) return <View className="pb-2">{renderRow(item)}</View>;
    return <Heading title={item.title}>{renderAction?.(item.members, item.title)}</Heading>;
  }

  return (
    <View className="w-full max-w-[640px] flex-1 self-center">
      {candidates.length >= SEARCH_FROM && (
        <SearchField label={t('pairing.choose.search')} value={query} onChangeText={setQuery} className="mx-4 mb-2" />
      )}
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) =>
          'found' in item ? `device/${item.found.handle}` : `section/${item.members[0]?.found.handle}`
        }
        getItemType={(item) => ('found' in item ? 'device' : 'section')}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
        ListHeaderComponent={
          <View className="gap-2 pt-1 pb-2">
            {radarIcon !== undefined && (
              <Radar
                size={216}
                icon={radarIcon}
                finds={candidates.flatMap(({ found }) => (found.incompatible ? [] : kindOf(found)))}
              />
            )}
            <SetUpOffer candidates={candidates} linker={linker} />
            <View className="min-h-11 flex-row items-center gap-2 pl-1">
              <Text aria-live="polite" variant="overline" className="flex-1 text-quiet-on-sky">
                {t('pairing.search.found', { count: shown.length })}
              </Text>
              {renderAction?.(shown)}
            </View>
          </View>
        }
        ListEmptyComponent={<Text className="px-6 py-8 text-center text-quiet">{t('pairing.choose.noMatch')}</Text>}
      />
    </View>
  );
}
