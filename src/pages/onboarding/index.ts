export const OnboardingPage = (): null => null;
