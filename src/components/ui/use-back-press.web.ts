import { useEffect, useEffectEvent } from 'react';

const takers: symbol[] = [];

/** In a browser, Escape stands for Android's Back. The latest taker gets it. */
export function useBackPress(active: boolean, onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    const taker = Symbol('back');
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && takers.at(-1) === taker) back();
    };
    takers.push(taker);
    document.addEventListener('keyup', onKey);
    return () => {
      takers.splice(takers.indexOf(taker), 1);
      document.removeEventListener('keyup', onKey);
    };
  }, [active]);
}
