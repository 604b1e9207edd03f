import { dunhuang } from './dunhuang.js';
import { goldIndigo } from './goldIndigo.js';
import { inkWash } from './inkWash.js';
import { lineDrawing } from './lineDrawing.js';
import { mineral } from './mineral.js';
import { paperCut } from './paperCut.js';
import { porcelain } from './porcelain.js';
import { rubbing } from './rubbing.js';
import { shadowPuppet } from './shadowPuppet.js';
import { woodblock } from './woodblock.js';

/**
 * A style has two functions. `arrangeScene(scene, random)` returns the nodes to paint, with the style's
 * frame. `render(rasterize, random)` returns RGB pixels, calling `rasterize(painter)` once per pass.
 */
export const STYLES = {
  mineral,
  ink_wash: inkWash,
  line_drawing: lineDrawing,
  dunhuang,
  woodblock,
  porcelain,
  rubbing,
  gold_indigo: goldIndigo,
  paper_cut: paperCut,
  shadow_puppet: shadowPuppet,
};
