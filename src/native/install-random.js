import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`. @noble/curves looks for it on import and otherwise runs without scalar
// blinding, so each entry point imports this module first.
globalThis.crypto ??= {};
globalThis.crypto.getRandomValues ??= getRandomValues;
