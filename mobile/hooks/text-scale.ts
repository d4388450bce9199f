import { createContext, use } from 'react';

export const TextScale = createContext(1);
export const TextRoom = createContext(390);

/** How much larger than usual the user wants text: 1 to about 2. */
export function useTextScale(): number {
  return use(TextScale);
}

/** The page's width as its text feels it: 390 points at a scale of 1.5 have the room of 260. */
export function useTextRoom(): number {
  return use(TextRoom);
}

/** Whether large text leaves so little room that decoration must give way to it. */
export function useIsCramped(): boolean {
  return useTextRoom() < 290;
}
