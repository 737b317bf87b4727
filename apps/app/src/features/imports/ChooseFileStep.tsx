import { uploadImportRoute } from '@relief/domain/imports/routes';
import {
  IMPORT_FIELDS,
  IMPORT_KINDS,
  IMPORT_LIMITS,
  inMegabytes,
  mayImport,
  type ImportKind,
} from '@relief/domain/imports/vocabulary';
import { MINUTE } from '@relief/domain/limits';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import House from 'lucide-react-native/icons/house';
import Phone from 'lucide-react-native/icons/phone';
import Signpost from 'lucide-react-native/icons/signpost';
import UploadIcon from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { pickFile } from '../../platform/files';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceTiles } from '../../ui/ChoiceTiles';
import { Fact } from '../../ui/Fact';
import { joinFacts } from '../../ui/joinFacts';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const ICONS = { requests: Phone, places: House, addresses: Signpost };
const UPLOAD_DEADLINE = 15 * MINUTE;
const limit = inMegabytes(IMPORT_LIMITS.uploadBytes);

export interface Upload {
  id: string;
  kind: ImportKind;
  name: string;
}

interface ChooseFileStepProps {
  /** From the URL. */
  kind?: string;
  onUploaded: (upload: Upload) => void;
}

export function ChooseFileStep(props: ChooseFileStepProps) {
  const t = useT();
  const navigator = useNavigator();
  const { user } = useSession();
  const kinds = IMPORT_KINDS.filter((one) => mayImport(user, one));
  const kind = kinds.find((one) => one === props.kind) ?? kinds[0] ?? 'addresses';
  const uploading = useRouteAction(uploadImportRoute);
  const [picked, setPicked] = useState({ name: '', isTooLarge: false });

  async function choose() {
    const file = await pickFile();
    if (!file) return;
    const isTooLarge = file.bytes.length > IMPORT_LIMITS.uploadBytes;
    setPicked({ name: file.name, isTooLarge });
    if (isTooLarge) return;
    const result = await uploading.run(
      { query: { kind } },
      {
        file: { content: file.bytes, type: 'application/octet-stream' },
        deadline: UPLOAD_DEADLINE,
      },
    );
    if (result.ok) props.onUploaded({ id: result.value.id, kind, name: file.name });
  }

  const problem = picked.isTooLarge
    ? t('error.file_too_large', { limit })
    : uploading.failure?.message;
  return (
    <Screen
      title={t('imports.title')}
      footer={
        <>
          {problem ? <Notice tone="danger" title={picked.name} message={problem} /> : null}
          {uploading.isRunning && (
            <Notice message={t('imports.uploading', { name: picked.name })} />
          )}
          <Button
            icon={UploadIcon}
            label={t('imports.chooseFile')}
            busy={uploading.isRunning}
            onPress={() => void choose()}
          />
        </>
      }
    >
      <ChoiceTiles
        label={t('imports.kind')}
        columns={kinds.length}
        options={kinds.map((value) => ({
          value,
          label: t(`imports.kind.${value}`),
          icon: ICONS[value],
        }))}
        value={kind}
        onChange={(chosen) => navigator.setParams({ kind: chosen })}
      />
      <Text>{t(`imports.about.${kind}`)}</Text>
      <Card>
        <Fact
          icon={Columns3}
          label={t('imports.usualColumns')}
          text={joinFacts(...IMPORT_FIELDS[kind].map((field) => t(`imports.field.${field}`)))}
        />
        <Fact icon={FileSpreadsheet} muted text={t('imports.formats', { limit })} />
      </Card>
    </Screen>
  );
}
