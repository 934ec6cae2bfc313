export { describeDevice, type DeviceDescription } from './describe-device';
export { kindName, kindOf, kindPluralName, typeName } from './kind-table';
