export { describeLoad, describeProgress } from './describeShipment';
export { RequestShipments } from './RequestShipments';
export { ShipmentLine } from './ShipmentLine';
