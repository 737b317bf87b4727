export { describeEquipment } from './describeEquipment';
export { ResponderPane } from './ResponderScreen';
