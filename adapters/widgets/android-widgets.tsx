import type { ReactElement } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { needsScreen } from '@/domain/widgets/links';
import type { WidgetBox, WidgetNode, WidgetSource } from '@/services/home-widgets';

import { keepDrawn } from './keep-drawn';
import { ANDROID_WIDGETS } from './names';

/** The height at which five rows still have room for their 44 dp buttons. */
const LARGE_FROM_DP = 300;
const PRESS = 'PRESS';

const FILLS: Record<WidgetBox['type'] | 'widget', FlexWidgetStyle> = {
  widget: { width: 'match_parent', height: 'match_parent' },
  row: { flex: 1, width: 0, height: 'match_parent' },
  column: { flex: 1, width: 'match_parent', height: 0 },
};

type Parent = keyof typeof FILLS;

function styleOf(
  { type, size, centred, gap, paddingX, paddingY, radius, color, edge }: WidgetBox,
  parent: Parent,
): FlexWidgetStyle {
  const across = centred ? 'center' : 'flex-start';
  return {
    ...(size === 'fill' ? FILLS[parent] : { width: size ?? 'wrap_content', height: size ?? 'wrap_content' }),
    ...(edge && { borderWidth: 1, borderColor: edge.color as HexColor, borderStyle: edge.dashed ? 'dashed' : 'solid' }),
    flexDirection: type,
    justifyContent: type === 'row' ? across : 'center',
    alignItems: type === 'row' ? 'center' : across,
    flexGap: gap,
    paddingHorizontal: paddingX,
    paddingVertical: paddingY,
    borderRadius: radius,
    backgroundColor: color as HexColor | undefined,
  };
}

function clickOf({ target }: WidgetBox, source: WidgetSource): ClickActionProps {
  if (!target) return {};
  return {
    clickAction: needsScreen(target.press) ? 'OPEN_URI' : PRESS,
    clickActionData: { uri: source.linkTo(target.press) },
    accessibilityLabel: target.label,
  };
}

function Shape({ node, parent, source }: { node: WidgetNode; parent: Parent; source: WidgetSource }): ReactElement {
  if (node.type === 'glyph') {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${node.path}" fill="${node.color}"/></svg>`;
    return <SvgWidget svg={svg} style={{ width: node.size, height: node.size }} />;
  }
  if (node.type === 'text') {
    const style = {
      fontSize: node.size,
      color: node.color as HexColor,
      fontWeight: node.bold ? 'bold' : '500',
    } as const;
    return <TextWidget text={node.text} maxLines={node.lines} truncate="END" allowFontScaling={false} style={style} />;
  }
  return (
    <FlexWidget style={styleOf(node, parent)} {...clickOf(node, source)}>
      {node.children.map((child, at) => (
        <Shape key={at} node={child} parent={node.type} source={source} />
      ))}
    </FlexWidget>
  );
}

/** Either widget can be resized, so its height picks the layout. */
function represent(source: WidgetSource, { height }: WidgetInfo): WidgetRepresentation {
  const size = height >= LARGE_FROM_DP ? 'large' : 'medium';
  return {
    light: <Shape node={source.draw(size, 'light')} parent="widget" source={source} />,
    dark: <Shape node={source.draw(size, 'dark')} parent="widget" source={source} />,
  };
}

async function drawAll(source: WidgetSource): Promise<void> {
  const renderWidget = (info: WidgetInfo): WidgetRepresentation => represent(source, info);
  await Promise.all(
    Object.values(ANDROID_WIDGETS).map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })),
  );
}

export function startAndroidWidgets(ready: Promise<WidgetSource>): void {
  registerWidgetTaskHandler(async ({ widgetInfo, clickAction, clickActionData, renderWidget }) => {
    const source = await ready;
    if (clickAction !== PRESS) return renderWidget(represent(source, widgetInfo));
    await source.pressUnseen(String(clickActionData?.uri));
    // Timers stop with the task, so the outcome cannot wait for the usual redraw.
    await drawAll(source);
  });
  void ready.then((source) => keepDrawn(source, () => void drawAll(source)));
}
