import {
  type Config,
  Errata,
  loadYoga,
  type MeasureFunction,
  MeasureMode,
  type Node,
  type Yoga,
} from 'yoga-layout/load';

import { getText, isOverlay, isText, isTextInput, type ViewNode } from './viewNode';
import { applyStyle } from './yogaStyle';

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface WindowMetrics {
  width: number;
  height: number;
  scale: number;
  fontScale: number;
}

/** Text is not shaped, so a line's length is an estimate. */
const CHARACTER_WIDTH_EM = 0.5;

/** The sizes of the controls that measure themselves natively. */
const INTRINSIC_SIZES: Record<string, Partial<Frame>> = {
  RNCSlider: { height: 40 },
  RNDateTimePicker: { width: 320, height: 216 },
};

let yogaPromise: Promise<Yoga> | undefined;

/** Lays out shadow trees with React Native's own engine. It keeps one Yoga node per view, so a layout is incremental. */
export class LayoutEngine {
  private readonly entriesByTag = new Map<number, { yogaNode: Node; viewNode?: ViewNode }>();
  private readonly config: Config;
  private readonly unstyledNode: Node;

  static async create(window: WindowMetrics): Promise<LayoutEngine> {
    return new LayoutEngine(await (yogaPromise ??= loadYoga()), window);
  }

  private constructor(
    private readonly yoga: Yoga,
    private readonly window: WindowMetrics,
  ) {
    this.config = yoga.Config.create();
    this.config.setErrata(Errata.All);
    this.config.setPointScaleFactor(window.scale);
    this.unstyledNode = yoga.Node.create(this.config);
  }

  computeLayout(root: ViewNode): void {
    this.updateYogaNode(root).calculateLayout(this.window.width, this.window.height);
  }

  /** Returns the frame of a view relative to its parent. */
  getFrame(tag: number): Frame {
    const layout = this.entriesByTag.get(tag)?.yogaNode.getComputedLayout();
    return { x: layout?.left || 0, y: layout?.top || 0, width: layout?.width || 0, height: layout?.height || 0 };
  }

  dispose(): void {
    for (const { yogaNode } of this.entriesByTag.values()) yogaNode.free();
    this.entriesByTag.clear();
  }

  private updateYogaNode(viewNode: ViewNode): Node {
    const entry = this.entriesByTag.get(viewNode.tag) ?? { yogaNode: this.yoga.Node.create(this.config) };
    const { yogaNode, viewNode: previousNode } = entry;
    if (previousNode === viewNode) return yogaNode;
    this.entriesByTag.set(viewNode.tag, { yogaNode, viewNode });

    if (previousNode?.props !== viewNode.props) {
      const { width, height } = this.window;
      yogaNode.copyStyle(this.unstyledNode);
      applyStyle(yogaNode, {
        ...INTRINSIC_SIZES[viewNode.name],
        ...viewNode.props,
        ...(isOverlay(viewNode) && { width, height }),
      });
    }
    if (isText(viewNode) || isTextInput(viewNode)) {
      yogaNode.setMeasureFunc(this.createTextMeasurer(viewNode));
      yogaNode.markDirty();
    } else if (!viewNode.name.startsWith('RNSVG')) {
      const yogaChildren = viewNode.children.map(child => this.updateYogaNode(child));
      const listChildTags = (node?: ViewNode) => node?.children.map(({ tag }) => tag).join();
      if (listChildTags(previousNode) !== listChildTags(viewNode)) {
        while (yogaNode.getChildCount() > 0) yogaNode.removeChild(yogaNode.getChild(0));
        yogaChildren.forEach((yogaChild, index) => yogaNode.insertChild(yogaChild, index));
      }
    }
    return yogaNode;
  }

  private createTextMeasurer(node: ViewNode): MeasureFunction {
    const { allowFontScaling, fontSize, lineHeight, numberOfLines } = node.props;
    const scale = allowFontScaling === false ? 1 : this.window.fontScale;
    const scaledFontSize = Number(fontSize ?? 14) * scale;
    const paragraphWidths = getText(node)
      .split('\n')
      .map(({ length }) => length * scaledFontSize * CHARACTER_WIDTH_EM);
    return (availableWidth, widthMode) => {
      const maxWidth = widthMode === MeasureMode.Undefined ? Infinity : availableWidth;
      const lineCount = paragraphWidths.reduce(
        (sum, width) => sum + Math.max(1, Math.ceil((width - 1) / Math.max(maxWidth, 1))),
        0,
      );
      return {
        width: Math.min(Math.max(...paragraphWidths), maxWidth),
        height:
          Math.min(lineCount, Number(numberOfLines) || Infinity) * (Number(lineHeight) * scale || scaledFontSize * 1.2),
      };
    };
  }
}
