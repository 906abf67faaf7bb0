import { useState, type ReactElement } from 'react';
import { CityStep } from './CityStep';
import { LanguageStep } from './LanguageStep';

/** Language, then city. It ends when a city is chosen. */
export function OnboardingScreen(): ReactElement {
  const [languageChosen, setLanguageChosen] = useState(false);
  return languageChosen ? (
    <CityStep onBack={() => setLanguageChosen(false)} />
  ) : (
    <LanguageStep onDone={() => setLanguageChosen(true)} />
  );
}
