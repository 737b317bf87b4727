import { placeOfProblem } from '@relief/domain/imports/place-of-problem';
import type { ImportProgress } from '@relief/domain/imports/routes';
import { PAGE_SIZE } from '@relief/domain/paging';
import { useState } from 'react';

import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Section, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function ProblemList({ progress: { problems, tally } }: { progress: ImportProgress }) {
  const t = useT();
  const [shown, setShown] = useState(PAGE_SIZE);
  if (problems.length === 0) return null;
  return (
    <Section inset title={t('imports.problems')}>
      {problems.slice(0, shown).map((problem) => (
        <ListRow key={problem.row} title={placeOfProblem(problem, t)} subtitle={problem.message} />
      ))}
      <Stack padded>
        {shown < problems.length && (
          <Button
            variant="secondary"
            label={t('imports.moreProblems')}
            onPress={() => setShown(shown + PAGE_SIZE)}
          />
        )}
        {problems.length < tally.refused && (
          <Text variant="small" muted>
            {t('imports.unlistedProblems', { limit: problems.length })}
          </Text>
        )}
      </Stack>
    </Section>
  );
}
