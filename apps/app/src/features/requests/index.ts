export { DisasterOfForm } from './form/DisasterOfForm';
export { PhoneNumberNotice } from './form/PhoneNumberNotice';
export {
  DescriptionField,
  NeedFields,
  PersonFields,
  PlaceField,
  PrivateFields,
} from './form/RequestFields';
export {
  EMPTY_REQUEST,
  type RequestFormOutput,
  type RequestFormValues,
  requestFormSchema,
  toRequestBody,
} from './form/requestForm';
export { SubmitProblem } from './form/SubmitProblem';
export { useOpenPrefilledRequest } from './form/prefill';
export { RequestPane } from './RequestScreen';
export { useEmergencyCall, useEmergencyNotice } from './useEmergencyNotice';
export { SimilarToForm } from './form/SimilarToForm';
export { useKeepDraft, useRequestDraft } from './form/useRequestDraft';
