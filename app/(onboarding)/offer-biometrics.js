export { OfferBiometricsScreen as default } from '../../src/components/onboarding/offer-biometrics-screen.js';
