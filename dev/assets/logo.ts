import {GRADIENTS} from '../../src/theme';

/** A shield with a plus, stroked in white on a square of side `size`. */
export const LOGO = {
  size: 24,
  strokeWidth: 1.9,
  pathData:
    'M12,2.4 C14.2,4.1 17,5.1 20,5.1 V12.5 C20,17.3 16.6,20.2 12,21.8 ' +
    'C7.4,20.2 4,17.3 4,12.5 V5.1 C7,5.1 9.8,4.1 12,2.4 Z ' +
    'M12,8.8 V15.2 M8.8,12 H15.2',
};

const [top, bottom] = GRADIENTS.standard.dark;
export const GRADIENT = {top, bottom};

/** File contents by path. */
export type AssetFiles = Record<string, string | Uint8Array>;
