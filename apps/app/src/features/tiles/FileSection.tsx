import { HOUR } from '@relief/domain/limits';
import {
  LARGEST_TILE_UPLOAD_BYTES,
  uploadTilesRoute,
  type TileFile,
} from '@relief/domain/tiles/routes';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { pickFile } from '../../platform/files';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function FileSection({ file }: { file: TileFile | null }) {
  const t = useT();
  const format = useFormat();
  const uploading = useRouteAction(uploadTilesRoute);
  const [picked, setPicked] = useState<{ name: string; tooLarge: boolean }>();
  const megabytes = (bytes: number) => format.number(Math.ceil(bytes / 1024 ** 2));
  const limit = { megabytes: megabytes(LARGEST_TILE_UPLOAD_BYTES) };

  async function upload() {
    const chosen = await pickFile();
    if (!chosen) return;
    const tooLarge = chosen.bytes.length > LARGEST_TILE_UPLOAD_BYTES;
    setPicked({ name: chosen.name, tooLarge });
    if (tooLarge) return;
    const options = {
      file: { content: chosen.bytes, type: 'application/octet-stream' },
      deadline: HOUR,
    };
    if ((await uploading.run({}, options)).ok) showToast(t('tiles.uploaded'));
  }

  const problem = picked?.tooLarge ? t('tiles.tooLarge', limit) : uploading.failure?.message;
  return (
    <Section title={t('tiles.file')}>
      {file && (
        <Text variant="strong">
          {t('tiles.fileFacts', {
            megabytes: megabytes(file.bytes),
            date: format.date(file.importedAt),
          })}
        </Text>
      )}
      <Text muted>{t('tiles.fileHint', limit)}</Text>
      {picked && uploading.isRunning && (
        <Notice tone="info" message={t('tiles.uploading', { name: picked.name })} />
      )}
      {problem && <Notice tone="danger" message={problem} />}
      <Button
        icon={Upload}
        label={t(file ? 'tiles.replace' : 'tiles.upload')}
        busy={uploading.isRunning}
        onPress={upload}
      />
    </Section>
  );
}
