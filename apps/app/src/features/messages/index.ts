export { OfferDialog } from './OfferDialog';
export { OfferList, useOffers } from './OfferList';
