import type { Feature } from '../../feature';
import {
  eraseRequests,
  releaseClaimsBetween,
  reopenClaims,
  showVerification,
} from './account-reactions';
import { requestMarkers } from './markers';
import { pruneClaims, pruneOperations } from './pruning';
import { registerRequestReads, registerRequestWrites } from './routes';
import { fireRequestTimers } from './timers';

export { changeRequest, renewed } from './change';
export { claimRequest, selectHeldRequests } from './claim';
export { readContact } from './contact';
export { editRequest } from './edit';
export { mirrorLiveRequests, type MirroredRequest, type RequestView } from './mirror';
export { ownersToTell } from './notices';
export { reportOutcome, repost, repostRequest } from './repost';
export { createRequest, createRequests, type Submission } from './create';
export { unusedReferences } from './references';
export {
  isTakenCall,
  lockRequest,
  readRequest,
  readRequests,
  requestMarker,
  requireAction,
  selectOwnRequests,
  standingOf,
} from './rows';
export {
  cancelRequest,
  checkIn,
  confirmRequest,
  fulfilRequest,
  markEnRoute,
  releaseRequest,
} from './steps';
export { loadRequestViewer, needsOf, requireVisible, viewRequest, viewRequests } from './view';

export const requests: Feature = {
  routes(router, services) {
    registerRequestWrites(router, services);
    registerRequestReads(router, services);
  },
  timers: [fireRequestTimers, pruneClaims, pruneOperations],
  reactions: {
    accountDeleted: eraseRequests,
    async accountChanged(tx, change) {
      await reopenClaims(tx, change);
      await showVerification(tx, change);
    },
    userBlocked: releaseClaimsBetween,
  },
  markers: requestMarkers,
};
