import { createNoOpMethods } from '../runtime/nativeBindings';
import type { ViewNode } from './viewNode';
import type { ViewTree } from './ViewTree';

const DEFAULT_EVENT_PRIORITY = 0;
const DISCRETE_EVENT_PRIORITY = 1;
const POSITION_DISCONNECTED = 1;
const POSITION_CONTAINED_BY = 16;

type Props = ViewNode['props'];
type MeasureCallback = (...values: number[]) => void;

export type CommandHandler = (node: ViewNode, commandName: string, values: unknown[]) => void;

/** Returns the compiled half of React Native's renderer: `nativeFabricUIManager` and the NativeDOM module. */
export function createFabricBindings(tree: ViewTree, dispatchCommand: CommandHandler) {
  const measurements = {
    measure({ tag }: ViewNode, callback: MeasureCallback) {
      const { x, y, width, height } = tree.getFrame(tag);
      const windowFrame = tree.getWindowFrame(tag);
      callback(x, y, width, height, windowFrame.x, windowFrame.y);
    },
    measureInWindow: (node: ViewNode, callback: MeasureCallback) =>
      callback(...measurements.getBoundingClientRect(node)),
    measureLayout(node: ViewNode, ancestor: ViewNode, _onFailure: unknown, callback: MeasureCallback) {
      const { x, y, width, height } = tree.getWindowFrame(node.tag, false);
      const origin = tree.getWindowFrame(ancestor.tag, false);
      callback(x - origin.x, y - origin.y, width, height);
    },
    getBoundingClientRect({ tag }: ViewNode): number[] {
      const { x, y, width, height } = tree.getWindowFrame(tag);
      return [x, y, width, height];
    },
    // Fabric commits a clone and redirects React's reference to it. No caller changes a layout this way.
    setNativeProps: (node: ViewNode, props: Props) => void Object.assign(node.props, props),
  };

  const uiManager = {
    ...measurements,
    ...createNoOpMethods('configureNextLayoutAnimation', 'sendAccessibilityEvent', 'setIsJSResponder'),
    createNode(tag: number, name: string, _rootTag: number, props: Props | null, instanceHandle: unknown): ViewNode {
      tree.createdViewCount += 1;
      return { tag, name, props: props ?? {}, children: [], instanceHandle };
    },
    cloneNodeWithNewChildren: (node: ViewNode): ViewNode => ({ ...node, children: [] }),
    cloneNodeWithNewProps: (node: ViewNode, props: Props): ViewNode => ({
      ...node,
      props: { ...node.props, ...props },
    }),
    cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: Props): ViewNode => ({
      ...node,
      props: { ...node.props, ...props },
      children: [],
    }),
    appendChild: (parent: ViewNode, child: ViewNode) => parent.children.push(child),
    createChildSet: (): ViewNode[] => [],
    appendChildToSet: (children: ViewNode[], child: ViewNode) => children.push(child),
    completeRoot: (_rootTag: number, children: ViewNode[]) => tree.commitTree(children),
    registerEventHandler: (eventHandler: ViewTree['eventHandler']) => (tree.eventHandler = eventHandler),
    findShadowNodeByTag_DEPRECATED: (tag: number) => tree.getNode(tag),
    dispatchCommand,
    unstable_DefaultEventPriority: DEFAULT_EVENT_PRIORITY,
    unstable_DiscreteEventPriority: DISCRETE_EVENT_PRIORITY,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () =>
      tree.isDispatchingDiscreteEvent ? DISCRETE_EVENT_PRIORITY : DEFAULT_EVENT_PRIORITY,
  };

  const domModule = {
    ...measurements,
    linkRootNode: (_rootTag: number, instanceHandle: unknown) => (tree.root = { ...tree.root, instanceHandle }),
    isConnected: ({ tag }: ViewNode) => tree.getNode(tag) !== undefined,
    compareDocumentPosition(node: ViewNode, otherNode: ViewNode): number {
      if (node.tag === otherNode.tag) return 0;
      return tree.listAncestors(otherNode.tag).some(({ tag }) => tag === node.tag)
        ? POSITION_CONTAINED_BY
        : POSITION_DISCONNECTED;
    },
    getParentNode: ({ tag }: ViewNode) => tree.listAncestors(tag)[0]?.instanceHandle,
    getChildNodes: ({ tag }: ViewNode) => tree.getNode(tag)?.children.map(child => child.instanceHandle) ?? [],
  };

  return { uiManager, domModule };
}
