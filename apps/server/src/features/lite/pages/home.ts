import { formatCoordinates, parseCoordinates } from '@relief/domain/geo/coordinates';
import { distanceKm, type Point } from '@relief/domain/geo/point';
import type { Place } from '@relief/domain/places/place';
import { excerpt } from '@relief/domain/text';

import { findNearestPlaces, presentPlace } from '../../places/index';
import { readRequests, viewRequests } from '../../requests/index';
import { textInput } from '../controls';
import { html, type Content } from '../html';
import { EXCERPT_LENGTH, facts, pager, requestRow, rows, ROWS_PER_PAGE, words } from '../parts';
import { PATHS, withQuery } from '../paths';
import { MOST_MATCHES, placeText } from '../place';
import type { Screen } from '../site';
import { pageNumber, type Visit } from '../visit';
import { alertsFor } from './alerts';

const RADIUS_KM = 50;
const SHELTERS_SHOWN = 5;

type Centre = Point & { matchedAddress: string };

async function findCentres({ services }: Visit, near: string): Promise<Centre[]> {
  const pasted = parseCoordinates(near);
  if (pasted) return [{ ...pasted, matchedAddress: formatCoordinates(pasted) }];
  const text = placeText.safeParse(near).data;
  return text ? (await services.geocoder.search(text)).slice(0, MOST_MATCHES) : [];
}

async function openRequests(visit: Visit, center: Point): Promise<Content> {
  const { t, format, query, services } = visit;
  const db = services.database.read;
  const slice = { offset: pageNumber(visit) * ROWS_PER_PAGE, limit: ROWS_PER_PAGE + 1 };
  const markers = services.mapIndex.nearbyRequests({ center, radiusKm: RADIUS_KM }, {}, slice);
  const ids = markers.slice(0, ROWS_PER_PAGE).map(({ id }) => id);
  // The index trails the database. The list is a viewer's, so distances are from public points.
  const stillOpen = (await readRequests(db, ids)).filter(
    (row) => row.state === 'open' && !row.hidden,
  );
  const items = (await viewRequests(db, stillOpen, null)).map((request) =>
    requestRow(visit, request, format.km(distanceKm(center, request))),
  );
  return [
    html`<h2>${t('lite.openRequests')}</h2>`,
    rows(items, t('lite.noRequests', { distance: format.km(RADIUS_KM) })),
    pager(visit, PATHS.home, markers.length > ROWS_PER_PAGE, { near: query.near, at: query.at }),
  ];
}

function shelterRow({ t, format }: Visit, place: Place, center: Point): Content {
  return [
    html`<b><bdi>${excerpt(place.name, EXCERPT_LENGTH)}</bdi></b>`,
    words(excerpt(place.address ?? formatCoordinates(place), EXCERPT_LENGTH)),
    facts(
      html`<b>${t(`places.state.${place.state}`)}</b>`,
      format.km(distanceKm(center, place)),
      place.pets !== null && t(place.pets ? 'places.petsYes' : 'places.petsNo'),
      place.stepFree !== null && t(place.stepFree ? 'places.stepFreeYes' : 'places.stepFreeNo'),
      t('places.confirmed', { ago: format.ago(place.confirmedAt) }),
    ),
  ];
}

async function shelters(visit: Visit, center: Point): Promise<Content> {
  const wanted = { limit: SHELTERS_SHOWN, onlyOpenShelters: true };
  const found = await findNearestPlaces(visit.services.database.read, center, wanted);
  const items = found.map((row) => shelterRow(visit, presentPlace(row, null), center));
  return [html`<h2>${visit.t('lite.shelters')}</h2>`, rows(items, visit.t('lite.noShelters'))];
}

function otherCentres({ t, query }: Visit, others: Centre[]): Content {
  const links = others.map((other) => {
    const path = withQuery(PATHS.home, { near: query.near, at: formatCoordinates(other) });
    return html`<a href="${path}">${excerpt(other.matchedAddress, EXCERPT_LENGTH)}</a>`;
  });
  return (
    links.length > 0 &&
    html`<details>
      <summary>${t('lite.otherMatches')}</summary>
      ${rows(links, '')}
    </details>`
  );
}

function searchForm(visit: Visit): Content {
  const { t, query } = visit;
  const field = { name: 'near', label: t('lite.search'), hint: t('location.addressHint') };
  return html`<form action="${PATHS.home}" role="search">
    ${textInput(visit, { ...field, initial: query.near }, html`type="search" required`)}
    <button>${t('lite.searchButton')}</button>
  </form>`;
}

function invitation({ t }: Visit): Content {
  return html`<p>${t('welcome.about')}</p>
    <a class="button urgent" href="${PATHS.ask}">${t('statuses.askForHelp')}</a>
    <a class="button plain" href="${PATHS.status}">${t('statuses.post')}</a>`;
}

export const homeScreen: Screen = {
  path: PATHS.home,
  async show(visit) {
    const { t, query, problems } = visit;
    const centres = query.near ? await findCentres(visit, query.near) : [];
    const center = centres.find((one) => formatCoordinates(one) === query.at) ?? centres[0];
    if (!center) {
      if (query.near) problems.set('near', t('lite.placeNotFound'));
      return {
        title: t('lite.homeTitle'),
        body: [invitation(visit), searchForm(visit), await alertsFor(visit)],
      };
    }
    const others = centres.filter((one) => one !== center);
    return {
      title: t('lite.near', { place: excerpt(center.matchedAddress, EXCERPT_LENGTH) }),
      body: [
        otherCentres(visit, others),
        pageNumber(visit) === 0 && [await alertsFor(visit, center), await shelters(visit, center)],
        await openRequests(visit, center),
        searchForm(visit),
      ],
    };
  },
};
