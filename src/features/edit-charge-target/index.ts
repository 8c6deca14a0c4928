export { ChargeTargetDialog } from './ui/ChargeTargetDialog';
