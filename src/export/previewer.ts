import {createStore} from 'zustand/vanilla';
import {shortSideOf, sizeOf, type Size} from '../glitchEngine/geometry';
import {STYLE_IDS, type StyleId} from '../glitchEngine/styleIds';
import {renderThumbnails} from '../glitchEngine/thumbnails';
import type {PrintOrder, Renderer} from './exportPhoto';
import type {Negative} from './negative';
import {renderPreview, type Preview} from './preview';
import {takeTurns} from './turns';

export type Thumbnails = Partial<Record<StyleId, {seed: number; uri: string}>>;

export interface Pictures {
  /** The original's size, once it is decoded. */
  source: Size | null;
  preview: Preview | null;
  thumbnails: Thumbnails;
  /** Why there is no preview. */
  fault: string | null;
}

/** Keeps Review's pictures up with the latest choices, skipping any between. */
export function createPreviewer(renderer: Renderer, negative: Negative) {
  const pictures = createStore<Pictures>(() => ({
    source: null,
    preview: null,
    thumbnails: {},
    fault: null,
  }));
  const inTurn = takeTurns();
  let requests = 0;

  async function drawPreview(order: PrintOrder, stage: Size): Promise<void> {
    try {
      pictures.setState({fault: null});
      pictures.setState({source: sizeOf(await negative.full())});
      const source = await negative.forPreview();
      pictures.setState({
        preview: await renderPreview(renderer, source, order, stage),
      });
    } catch (error) {
      // An older preview would promise a picture that Save will not give.
      pictures.setState({preview: null, fault: (error as Error).message});
    }
  }

  async function drawThumbnail({capture}: PrintOrder, styleId: StyleId) {
    const {recipe, trail} = capture;
    const {preview, thumbnails} = pictures.getState();
    if (!preview || thumbnails[styleId]?.seed === recipe.seed) {
      return;
    }
    const {threads, gpu} = renderer;
    // Without its picture, a style's button still has its name and works.
    const thumbnail = await negative
      .forThumbnails()
      .then(photo =>
        threads.run(
          'preview',
          renderThumbnails,
          gpu,
          {photo, trail},
          [{...recipe, styleId}],
          shortSideOf(sizeOf(photo)),
        ),
      )
      .then(
        ([uri]) => ({seed: recipe.seed, uri}),
        () => undefined,
      );
    pictures.setState({thumbnails: {...thumbnails, [styleId]: thumbnail}});
  }

  return {
    pictures,
    /** Resolves true when all is drawn, or false when a later call took over. */
    show(order: PrintOrder, stage: Size): Promise<boolean> {
      const request = ++requests;
      // One job a thumbnail, so that a new choice waits for one at most.
      const steps = [
        () => drawPreview(order, stage),
        ...STYLE_IDS.map(styleId => () => drawThumbnail(order, styleId)),
      ];
      return inTurn(async () => {
        for (const step of steps) {
          if (request === requests) {
            await step();
          }
        }
        return request === requests;
      });
    },
    /** Resolves when nothing is being drawn any more. */
    stop(): Promise<void> {
      requests++;
      return inTurn(async () => {});
    },
  };
}
