export { DuplicateList } from './DuplicateList';
export { PairPane } from './PairPane';
export { SameCallback, SimilarNearby } from './SimilarRequests';
export { useDuplicates } from './useDuplicates';
