import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/lib/i18n';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/languages';

import { ChoiceSheet } from '../ui/choice-sheet';
import { useSetPreference } from './use-set-preference';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSheet(props: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const setPreference = useSetPreference();
  return (
    <ChoiceSheet
      {...props}
      title={t('shell.settings.language')}
      options={OPTIONS}
      value={useLanguage()}
      onChoose={(language) => setPreference('language', language)}
    />
  );
}
