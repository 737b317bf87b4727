import type { Category } from '@relief/domain/requests/vocabulary';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';

import { useT } from '../../../i18n/useT';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Stack';
import type { RequestForm } from './requestForm';

const PHRASES = {
  food: ['noFood', 'children'],
  water: ['noWater', 'children'],
  baby_supplies: ['formula', 'diapers'],
  medical: ['injured', 'medicine', 'cannotWalk'],
  shelter: ['unsafeHome', 'nowhereToSleep'],
  animal_rescue: ['petsLeft', 'livestock'],
  transport: ['trapped', 'evacuate', 'cannotWalk'],
  other: ['trapped', 'noPower'],
} as const satisfies Record<Category, readonly string[]>;

/** Whole sentences to add with one tap, for someone who cannot type. */
export function PhraseChips({ form }: { form: RequestForm }) {
  const t = useT();
  const [category, description] = useWatch({
    control: form.control,
    name: ['category', 'description'],
  });
  const phrases = PHRASES[category ?? 'other']
    .map((name) => t(`requests.phrase.${name}`))
    .filter((phrase) => !description.includes(phrase));

  function add(phrase: string) {
    const shouldValidate = form.formState.isSubmitted;
    form.setValue('description', `${description.trimEnd()} ${phrase}`.trimStart(), {
      shouldValidate,
      shouldDirty: true,
    });
  }

  if (phrases.length === 0) return null;
  return (
    <Row wrap gap="none" style={{ columnGap: 6 }}>
      {phrases.map((phrase) => (
        <Chip
          key={phrase}
          icon={Plus}
          label={phrase}
          accessibilityLabel={t('requests.addPhrase', { phrase })}
          onPress={() => add(phrase)}
        />
      ))}
    </Row>
  );
}
