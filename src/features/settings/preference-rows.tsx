import { mdiCellphoneCog, mdiThemeLightDark, mdiTranslate, mdiWeatherNight, mdiWhiteBalanceSunny } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LanguageSheet } from '@/components/preferences/language-sheet';
import { useSetPreference } from '@/components/preferences/use-set-preference';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { Row, RowGroup } from '@/components/ui/rows';
import { LANGUAGE_NAMES } from '@/lib/languages';
import { useSession } from '@/stores/hooks';
import { APPEARANCES } from '@/stores/preferences';

const APPEARANCE_ICONS = { system: mdiCellphoneCog, light: mdiWhiteBalanceSunny, dark: mdiWeatherNight };

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const { language, appearance } = useStore(useSession().preferences);
  const setPreference = useSetPreference();
  const [choosing, setChoosing] = useState<'language' | 'appearance' | null>(null);
  const close = (): void => setChoosing(null);
  return (
    <>
      <RowGroup title={t('shell.settings.display')}>
        <Row
          icon={mdiTranslate}
          tint="tintIrrigation"
          label={t('shell.settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setChoosing('language')}
        />
        <Row
          icon={mdiThemeLightDark}
          tint="tintShutter"
          label={t('shell.settings.appearance')}
          value={t(`shell.appearance.${appearance}`)}
          onPress={() => setChoosing('appearance')}
        />
      </RowGroup>
      <LanguageSheet visible={choosing === 'language'} onClose={close} />
      <ChoiceSheet
        visible={choosing === 'appearance'}
        title={t('shell.settings.appearance')}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`shell.appearance.${value}`),
          icon: APPEARANCE_ICONS[value],
        }))}
        value={appearance}
        onChoose={(value) => setPreference('appearance', value)}
        onClose={close}
      />
    </>
  );
}
