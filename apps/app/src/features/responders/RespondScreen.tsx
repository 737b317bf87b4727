import { distanceKm, type Point } from '@relief/domain/geo/point';
import type { Responder } from '@relief/domain/responders/responder';
import MapPin from 'lucide-react-native/icons/map-pin';
import Toolbox from 'lucide-react-native/icons/toolbox';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { useMyClaims } from '../../data/useMyPosts';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { QueryState } from '../../ui/QueryState';
import { RequestRow } from '../../ui/RequestRow';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { Section, Stack } from '../../ui/Stack';
import { useIsWide } from '../../ui/useIsWide';
import { useDevicePosition } from '../location';
import { RequestPane } from '../requests';
import { Assignments } from './Assignments';
import { describeEquipment } from './describeEquipment';
import { DutyControls } from './DutyControls';
import { EquipmentDialog } from './EquipmentDialog';
import { NearbyMap } from './NearbyMap';
import { NearbyRequests } from './NearbyRequests';
import { dutyPosition, useOwnResponder } from './useOwnResponder';
import { WhereDialog } from './WhereDialog';

/** The Responder Panel. On a wide screen `request` is the one that is open beside the map. */
export default function RespondScreen({ request }: { request?: string }) {
  const t = useT();
  const own = useOwnResponder();
  const [editsEquipment, setEditsEquipment] = useState(false);
  return (
    <Screen
      title={t('nav.respond')}
      scroll={false}
      width={useIsWide() ? 'full' : 'form'}
      actions={
        own.data && (
          <Button
            variant="link"
            icon={Toolbox}
            label={t('responders.equipment')}
            onPress={() => setEditsEquipment(true)}
          />
        )
      }
    >
      {own.data ? <Panel responder={own.data} selectedId={request} /> : <QueryState query={own} />}
      {own.data && editsEquipment && (
        <EquipmentDialog responder={own.data} onClose={() => setEditsEquipment(false)} />
      )}
    </Screen>
  );
}

function Panel({
  responder,
  selectedId,
}: {
  responder: Responder;
  selectedId: string | undefined;
}) {
  const t = useT();
  const format = useFormat();
  const navigator = useNavigator();
  const wide = useIsWide();
  const jobs = useMyClaims().data?.requests ?? [];
  const { position } = useDevicePosition();
  const [chosenPlace, setChosenPlace] = useState<Point | null>(null);
  const [choosesPlace, setChoosesPlace] = useState(false);
  const here = dutyPosition(responder) ?? chosenPlace ?? position;
  const equipment = describeEquipment(responder, t);
  const open = (id: string) =>
    wide ? navigator.setParams({ request: id }) : navigator.open('Request', { id });

  const noPosition = (
    <EmptyState
      icon={MapPin}
      title={t('responders.noPositionTitle')}
      message={t('responders.noPositionMessage')}
      action={{ label: t('responders.lookAround'), onPress: () => setChoosesPlace(true) }}
    />
  );
  const lists = (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <Stack padded style={{ paddingBottom: 0 }}>
        <DutyControls responder={responder} />
        {equipment ? <Fact muted icon={Toolbox} text={equipment} /> : null}
        <Assignments responderId={responder.id} from={here} onOpen={open} />
      </Stack>
      {jobs.length > 0 && (
        <Section inset title={t('responders.jobs')}>
          {jobs.map((job) => (
            <RequestRow
              key={job.id}
              request={job}
              note={job.reference}
              detail={here ? format.km(distanceKm(here, job)) : undefined}
              flag={t(`requestState.${job.state}`)}
              selected={job.id === selectedId}
              onPress={() => open(job.id)}
            />
          ))}
        </Section>
      )}
      {here && (
        <Section inset title={t('responders.nearby')}>
          <NearbyRequests around={here} selectedId={selectedId} onOpen={open} />
        </Section>
      )}
      {!here && !wide && noPosition}
      {choosesPlace && (
        <WhereDialog onChoose={setChosenPlace} onClose={() => setChoosesPlace(false)} />
      )}
    </ScrollView>
  );

  if (!wide) return lists;
  return (
    <SplitView
      start={lists}
      end={
        selectedId && (
          <RequestPane
            id={selectedId}
            onClose={() => navigator.setParams({ request: undefined })}
          />
        )
      }
    >
      {here ? (
        <NearbyMap around={here} jobs={jobs} selectedId={selectedId} onOpen={open} />
      ) : (
        noPosition
      )}
    </SplitView>
  );
}
