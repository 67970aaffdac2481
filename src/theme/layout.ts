import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {TEXT_VARIANTS, type TextVariant} from '.';

const COMPACT_WIDTH = 360;
const STACKED_WIDTH = 290;
const LINE_HEIGHT_RATIO = 1.4;

/** The system's text size multiplier. */
export const FontScaleContext = createContext(1);

interface Layout {
  /** A narrow phone, or moderately enlarged text. */
  isCompact: boolean;
  /** Text is so large that items which share a row need a row each. */
  isStacked: boolean;
}

export function useLayout(): Layout {
  const effectiveWidth =
    useWindowDimensions().width / useContext(FontScaleContext);
  return {
    isCompact: effectiveWidth < COMPACT_WIDTH,
    isStacked: effectiveWidth < STACKED_WIDTH,
  };
}

export function useTextScale(maxScale: number): number {
  return Math.min(useContext(FontScaleContext), maxScale);
}

interface ScaledFont {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/**
 * Applies the system's text size, so the text needs `allowFontScaling={false}`.
 * Android 14 scales nonlinearly, which layout code could not predict.
 */
export function useScaledFont(
  variant: TextVariant,
  maxScale: number = TEXT_VARIANTS[variant].maxScale,
): ScaledFont {
  const {fontFamily, fontSize: baseSize} = TEXT_VARIANTS[variant];
  const fontSize = baseSize * useTextScale(maxScale);
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
}
