const STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -7,
  PageUp: 7,
  Home: -Infinity,
  End: Infinity,
};

interface SliderKeys {
  tabIndex: 0;
  onKeyDown(event: { key: string; preventDefault(): void }): void;
}

/** The keys of a browser's own slider, which the slider package's web view lacks. Phones send no such events. */
export function sliderKeys(onStep: (steps: number) => void): SliderKeys {
  return {
    tabIndex: 0,
    onKeyDown(event) {
      const steps = STEPS[event.key];
      if (steps === undefined) return;
      event.preventDefault();
      onStep(steps);
    },
  };
}
