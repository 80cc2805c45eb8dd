/** An immutable node of Fabric's shadow tree. `props` includes the flattened style. */
export interface ViewNode {
  tag: number;
  name: string;
  props: Record<string, unknown>;
  children: ViewNode[];
  /** React's handle of the node, which events are dispatched to. */
  instanceHandle: unknown;
}

export const isText = (node: ViewNode) => node.name === 'RCTText' || node.name === 'RCTSelectableText';
export const isTextInput = (node: ViewNode) => node.name.includes('TextInput');
export const isScrollView = (node: ViewNode) => node.name.endsWith('ScrollView');

/** Returns whether `node` fills the window, wherever it is in the tree. */
export const isOverlay = (node: ViewNode) => node.name === 'RCTModalHostView' || node.name === 'RNSFullWindowOverlay';

export const isDisplayed = ({ props }: ViewNode) => props.display !== 'none' && props.activityState !== 0;

export function getText(node: ViewNode): string {
  return node.name === 'RCTRawText' || isTextInput(node)
    ? String(node.props.text ?? '')
    : node.children.map(getText).join('');
}

/** Lists `node` and its descendants in tree order, without the subtrees that `isIncluded` rejects. */
export function listNodes(node: ViewNode, isIncluded: (node: ViewNode) => boolean = () => true): ViewNode[] {
  const nodes: ViewNode[] = [];
  (function visitNode(current: ViewNode): void {
    if (!isIncluded(current)) return;
    nodes.push(current);
    current.children.forEach(visitNode);
  })(node);
  return nodes;
}
