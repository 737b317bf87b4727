import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';

import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { LanguageDialog } from './LanguageDialog';

export function LanguageButton() {
  const { t, name } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon={Languages}
        label={name}
        accessibilityLabel={t('language.current', { name })}
        variant="link"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function LanguageRow() {
  const { t, name } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('language.title')}
        detail={name}
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
