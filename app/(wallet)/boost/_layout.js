import { ModalStack } from '../../../src/components/common/modal-stack.js';

export default function BoostLayout() {
  return <ModalStack />;
}
