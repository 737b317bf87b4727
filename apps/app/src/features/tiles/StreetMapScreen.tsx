import { getTilesRoute, type Tiles } from '@relief/domain/tiles/routes';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useT } from '../../i18n/useT';
import { MapView } from '../../ui/map/MapView';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { useStartingFocus } from '../location';
import { FileSection } from './FileSection';
import { OnlineSection } from './OnlineSection';

const PREVIEW_HEIGHT = 240;

function Settings({ streets, file }: Tiles) {
  const t = useT();
  const startingFocus = useStartingFocus();
  const focus = file && streets.source === 'file' ? { box: file.bbox } : startingFocus;
  return (
    <>
      <Notice
        tone={streets.source === 'none' ? 'neutral' : 'success'}
        title={t(`tiles.using.${streets.source}`)}
        message={t('tiles.intro')}
      />
      <MapView label={t('tiles.preview')} height={PREVIEW_HEIGHT} focus={focus} />
      <FileSection file={file} />
      <OnlineSection styleUrl={streets.source === 'online' ? streets.styleUrl : undefined} />
    </>
  );
}

export default function StreetMapScreen() {
  const t = useT();
  const query = useRouteQuery(getTilesRoute, {});
  return (
    <Screen title={t('tiles.title')}>
      {query.data ? <Settings {...query.data} /> : <QueryState query={query} />}
    </Screen>
  );
}
