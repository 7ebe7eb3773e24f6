import { BlurStyle, Skia, TileMode, type SkPaint, type SkPoint } from '@shopify/react-native-skia';

export function createFillPaint(color: string, opacity = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

export function createShadowPaint(blurSigma: number, opacity: number): SkPaint {
  const paint = createFillPaint('black', opacity);
  paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true));
  return paint;
}

export function createGradientPaint(start: SkPoint, end: SkPoint, colors: string[]): SkPaint {
  const paint = createFillPaint('black');
  const stops = colors.map((color) => Skia.Color(color));
  paint.setShader(Skia.Shader.MakeLinearGradient(start, end, stops, null, TileMode.Clamp));
  // Dark gradients band visibly in 8 bits.
  paint.setDither(true);
  return paint;
}
