import type {
  PaintStyle,
  SkCanvas,
  Skia,
  SkShader,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import { atOrigin, fitInside, type Size } from '@/utils/geometry';

import type { Gradient, Mark, Painting } from './painting';

type Makers = Pick<typeof Skia, 'Color' | 'Paint' | 'Path' | 'Shader'>;

// Importing these enums as values would bundle the whole library; their types hold the numbers to it.
const LINE: PaintStyle.Stroke = 1;
const ROUND_END: StrokeCap.Round = 1;
const ROUND_CORNER: StrokeJoin.Round = 1;
const CLAMP: TileMode.Clamp = 0;

function shaderOf(skia: Makers, gradient: Gradient): SkShader {
  const colours = gradient.colours.map((colour) => skia.Color(colour));
  return 'centre' in gradient
    ? skia.Shader.MakeRadialGradient(gradient.centre, gradient.radius, colours, null, CLAMP)
    : skia.Shader.MakeLinearGradient(gradient.from, gradient.to, colours, null, CLAMP);
}

function drawMark(skia: Makers, canvas: SkCanvas, { path, paint, lineWidth, opacity = 1 }: Mark): void {
  const outline = skia.Path.MakeFromSVGString(path);
  if (!outline) throw new Error(`Skia cannot read the path ${path}`);
  const brush = skia.Paint();
  if (typeof paint === 'string') {
    brush.setColor(skia.Color(paint));
  } else {
    const shader = shaderOf(skia, paint);
    brush.setShader(shader);
    shader.dispose();
  }
  brush.setAlphaf(brush.getAlphaf() * opacity);
  if (lineWidth) {
    brush.setStyle(LINE);
    brush.setStrokeWidth(lineWidth);
    brush.setStrokeCap(ROUND_END);
    brush.setStrokeJoin(ROUND_CORNER);
  }
  canvas.drawPath(outline, brush);
  // A browser never collects Skia's objects.
  brush.dispose();
  outline.dispose();
}

/** Draws it as large as fits, centred. */
export function drawPainting(skia: Makers, canvas: SkCanvas, { box, marks }: Painting, size: Size): void {
  const place = fitInside(box, atOrigin(size));
  canvas.translate(place.x, place.y);
  canvas.scale(place.width / box.width, place.height / box.height);
  canvas.translate(-box.x, -box.y);
  for (const mark of marks) drawMark(skia, canvas, mark);
}
