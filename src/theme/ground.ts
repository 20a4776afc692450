import { createContext, useContext } from 'react';
import { inks } from './palette';
import type { Ground, Inks } from './palette';

export const GroundContext = createContext<Ground>('navy');

/** The colours that are legible on the ground under this component. */
export const useInks = (): Inks => inks[useContext(GroundContext)];
