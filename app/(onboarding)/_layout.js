export { OnboardingStack as default } from '../../src/components/onboarding/onboarding-stack.js';
