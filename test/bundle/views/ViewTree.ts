import { convertValue } from '../runtime/nativeBindings';
import type { Runtime } from '../runtime/Runtime';
import type { Frame, LayoutEngine } from './LayoutEngine';
import { isOverlay, listNodes, type ViewNode } from './viewNode';

export const ROOT_TAG = 1;

/** The mounted views of one app process: their frames, scroll offsets and events. */
export class ViewTree {
  root: ViewNode = { tag: ROOT_TAG, name: 'RootView', props: {}, children: [], instanceHandle: null };
  createdViewCount = 0;
  commitCount = 0;
  isDispatchingDiscreteEvent = false;
  eventHandler?: (instanceHandle: unknown, type: string, payload: unknown) => void;
  private isLayoutStale = false;
  private readonly queuedEvents: { tag: number; type: string; nativeEvent: unknown }[] = [];
  private nodesByTag = new Map<number, ViewNode>();
  private parentsByTag = new Map<number, ViewNode>();
  private readonly reportedFramesByTag = new Map<number, string>();
  private readonly scrollOffsetsByTag = new Map<number, number>();

  constructor(
    private readonly runtime: Runtime,
    private readonly layoutEngine: LayoutEngine,
  ) {}

  commitTree(children: ViewNode[]): void {
    this.root = { ...this.root, children };
    this.commitCount += 1;
    this.isLayoutStale = true;
    this.runtime.scheduleTask(() => this.updateLayout());
  }

  /** Returns the current revision of a mounted view. */
  getNode(tag: number): ViewNode | undefined {
    this.updateLayout();
    return this.nodesByTag.get(tag);
  }

  /** Lists the ancestors of a view, nearest first. */
  listAncestors(tag: number): ViewNode[] {
    this.updateLayout();
    const ancestors: ViewNode[] = [];
    for (let node = this.parentsByTag.get(tag); node; node = this.parentsByTag.get(node.tag)) ancestors.push(node);
    return ancestors;
  }

  getFrame(tag: number): Frame {
    this.updateLayout();
    return this.layoutEngine.getFrame(tag);
  }

  /** With `isScrolled` false, the frame is that at scroll offset 0. */
  getWindowFrame(tag: number, isScrolled = true): Frame {
    return this.runtime.runNative(() => {
      const frame = this.getFrame(tag);
      for (const ancestor of this.listAncestors(tag)) {
        if (isOverlay(ancestor)) break;
        const { x, y } = this.getFrame(ancestor.tag);
        frame.x += x;
        frame.y += y - (isScrolled ? (this.scrollOffsetsByTag.get(ancestor.tag) ?? 0) : 0);
      }
      return frame;
    });
  }

  /** Scrolls vertically to `offset`, or as far as the content allows. */
  scrollView(tag: number, offset: number): void {
    const layoutMeasurement = this.getFrame(tag);
    const contentSize = this.getFrame(this.getNode(tag)?.children.at(-1)?.tag ?? tag);
    const y = Math.max(0, Math.min(offset, contentSize.height - layoutMeasurement.height));
    this.scrollOffsetsByTag.set(tag, y);
    this.dispatchEvent(tag, 'topScroll', { contentOffset: { x: 0, y }, contentSize, layoutMeasurement });
  }

  /** Fabric delivers all queued events in one task, so that React batches their updates. */
  dispatchEvent(tag: number, type: string, payload: object = {}): void {
    const nativeEvent = convertValue(this.runtime, { target: tag, ...payload });
    if (this.queuedEvents.push({ tag, type, nativeEvent }) === 1) this.runtime.scheduleTask(() => this.flushEvents());
  }

  private flushEvents(): void {
    for (const { tag, type, nativeEvent } of this.queuedEvents.splice(0)) {
      const node = this.getNode(tag);
      // Fabric treats every event as discrete, except those of a continuous gesture.
      this.isDispatchingDiscreteEvent = type !== 'topScroll';
      if (node) this.runtime.runGuarded(() => this.eventHandler?.(node.instanceHandle, type, nativeEvent));
    }
    this.isDispatchingDiscreteEvent = false;
  }

  private updateLayout(): void {
    if (!this.isLayoutStale) return;
    this.isLayoutStale = false;
    this.runtime.runNative(() => {
      const nodes = listNodes(this.root);
      this.nodesByTag = new Map(nodes.map(node => [node.tag, node]));
      this.parentsByTag = new Map(nodes.flatMap(node => node.children.map(({ tag }) => [tag, node] as const)));
      this.layoutEngine.computeLayout(this.root);
      for (const { tag } of nodes.filter(({ props }) => props.onLayout)) {
        const layout = this.getFrame(tag);
        if (this.reportedFramesByTag.get(tag) === JSON.stringify(layout)) continue;
        this.reportedFramesByTag.set(tag, JSON.stringify(layout));
        this.dispatchEvent(tag, 'topLayout', { layout });
      }
    });
  }
}
