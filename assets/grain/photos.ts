// Written by `npm run build:wood` from credits.csv.
export const GRAIN_PHOTOS: Partial<Record<string, { image: number; credit: string }>> = {
};
