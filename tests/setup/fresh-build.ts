// Tests that spawn `reliefmap` run the bundle, which must match the source.
export { bundleServer as setup } from '../../scripts/bundle-server';
