import { chooseStyleRoute, OPEN_FREE_MAP_STYLE } from '@relief/domain/tiles/routes';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { Button, ButtonRow } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/Notice';
import { Row, Section } from '../../ui/Stack';

export function OnlineSection({ styleUrl }: { styleUrl: string | undefined }) {
  const t = useT();
  const choosing = useRouteAction(chooseStyleRoute);
  const { control, handleSubmit, setValue } = useZodForm(chooseStyleRoute.body, {
    styleUrl: styleUrl ?? '',
  });
  return (
    <Section title={t('tiles.online')}>
      <Notice tone="warning" message={t('tiles.thirdParty')} />
      <Row>
        <Chip
          label={t('tiles.openFreeMap')}
          onPress={() => setValue('styleUrl', OPEN_FREE_MAP_STYLE, { shouldValidate: true })}
        />
      </Row>
      <FormText
        control={control}
        name="styleUrl"
        label={t('tiles.styleUrl')}
        hint={t('tiles.styleHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {choosing.failure && <Notice tone="danger" message={choosing.failure.message} />}
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          label={t('tiles.useStyle')}
          busy={choosing.isRunning}
          onPress={handleSubmit((body) => choosing.run({ body }))}
        />
        {styleUrl && (
          <Button
            grow
            variant="secondary"
            label={t('tiles.stopStyle')}
            onPress={() => choosing.run({ body: { styleUrl: null } })}
          />
        )}
      </ButtonRow>
    </Section>
  );
}
