import { create } from 'zustand';

/** Whether comparisons count flyers. Not kept between launches, since leaving them out flatters. */
export const useFlyers = create<boolean>(() => true);
