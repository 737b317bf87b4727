import { LANGUAGES, loadLanguage, type Language } from '@relief/domain/messages/languages';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { useLanguage } from '../../i18n/useLanguage';
import { useLayoutDirection } from '../../platform/LayoutDirection';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useLanguageChoice } from './useLanguageChoice';

/** Stays open after a choice, so that a wrong tap can be undone without reading anything. */
export function LanguageDialog({ onClose }: { onClose: () => void }) {
  const { t, direction } = useLanguage();
  const needsRestart = useLayoutDirection() !== direction;
  const { chosen, ofDevice, choose } = useLanguageChoice();
  const [loading, setLoading] = useState<Language>();
  const [hasFailed, setHasFailed] = useState(false);
  const presses = useRef(0);

  async function switchTo(language: Language | undefined) {
    const press = ++presses.current;
    setLoading(language);
    const loaded = await loadLanguage(language ?? ofDevice).catch(() => undefined);
    if (press !== presses.current) return;
    setLoading(undefined);
    setHasFailed(!loaded);
    if (loaded) choose(language?.code);
  }

  return (
    <Dialog
      title={t('language.title')}
      padded={false}
      onClose={onClose}
      footer={
        <>
          {hasFailed && <Notice tone="danger" message={t('language.notLoaded')} />}
          {needsRestart && <Notice tone="info" message={t('language.restart')} />}
          <Button label={t('map.filter.done')} onPress={onClose} />
        </>
      }
    >
      <View role="radiogroup" aria-label={t('language.title')}>
        <ListRow
          radio
          title={t('language.device')}
          subtitle={ofDevice.name}
          checked={!chosen}
          onPress={() => void switchTo(undefined)}
        />
        {LANGUAGES.map((language) => (
          <ListRow
            key={language.code}
            radio
            title={language.name}
            subtitle={language.isMachineTranslated ? t('language.machine') : undefined}
            detail={language === loading ? t('ui.loading') : undefined}
            checked={language === chosen}
            onPress={() => void switchTo(language)}
          />
        ))}
      </View>
    </Dialog>
  );
}
