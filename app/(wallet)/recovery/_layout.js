export { ModalStack as default } from '../../../src/components/common/modal-stack.js';
