/** Every period and cap of the product. Periods are in milliseconds. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const PERIODS = {
  requestWarning: 48 * HOUR,
  requestExpiry: 72 * HOUR,
  claimWithoutProgress: 6 * HOUR,
  assignmentAnswer: 30 * MINUTE,
  /** From a post's closing until public reads drop its name and text. */
  postFade: 7 * DAY,
  tokenIdle: 90 * DAY,
  setupLink: DAY,
  notificationKept: 90 * DAY,
  /** The caps look back a day, but a claim can be given up long after it was made. */
  claimKept: 30 * DAY,
  /** For so long at least, a step that is sent again is answered as a success. */
  operationKept: 365 * DAY,
  /** From a dismissal until the same reporter can report the same person again. */
  personReportedAgain: 3 * DAY,
  defaultMapAge: 24 * HOUR,
  responderStale: 30 * MINUTE,
  urgentClaimFollowUp: 30 * MINUTE,
  /** The least time between two notices of one kind about a coordinator's calls. */
  callsNotice: 6 * HOUR,
  /** From a status until family reads "No report since". */
  statusSilence: 6 * HOUR,
  positionFixCurrent: 10 * MINUTE,
  positionFixTimeout: 15 * SECOND,
  geocodeTimeout: 10 * SECOND,
  polling: 30 * SECOND,
} as const;

export const CAPS = {
  openRequestsPerUser: 10,
  unverifiedActiveClaims: 5,
  unverifiedClaimsPerHour: 10,
  unverifiedReleasesPerDay: 3,
  headcount: 500,
  requestsAtOnce: 25,
  similarRequests: 3,
  reportsPerDay: 30,
  namesFound: 20,
  followed: 100,
  followers: 500,
  mapItems: 500,
  placesPerPage: 1000,
  requestsPerShipment: 200,
} as const;

export const DISTANCES_KM = {
  assignment: 50,
  newRequestNotice: 10,
  /** Between public points, for what a form suggests. */
  similarRequest: 0.3,
  /** Between exact points, for the coordinators' queue of duplicates. */
  duplicate: 0.05,
} as const;

/** In code points, after trimming. */
export const TEXT_LENGTHS = {
  name: 80,
  address: 300,
  statusNote: 280,
  descriptionMinimum: 10,
  description: 1000,
  privateDetails: 1000,
  message: 1000,
  offerNote: 280,
  shipmentItems: 280,
  placeName: 200,
  placeSupplies: 500,
  reason: 280,
  search: 100,
  feedback: 2000,
  passwordMinimum: 8,
  password: 200,
} as const;
