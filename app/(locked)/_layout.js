export { LockedStack as default } from '../../src/components/security/locked-stack.js';
