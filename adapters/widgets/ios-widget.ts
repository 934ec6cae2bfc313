import { createWidget } from 'expo-widgets';

import { AGE_STEPS } from '@/domain/widgets/age';
import type { WidgetSize } from '@/domain/widgets/layout';
import type { WidgetPress } from '@/domain/widgets/links';
import { DRIVER_TIMEOUT_MS } from '@/services/driver-failure';
import type { WidgetNode, WidgetSource } from '@/services/home-widgets';

import { iosLayout, type IosNode, type IosWidgetProps } from './ios-layout';
import { keepDrawn } from './keep-drawn';
import { IOS_WIDGET } from './names';

/** Now, when any command that is under way has ended, and at each step of age. */
const MOMENTS_MS = [0, DRIVER_TIMEOUT_MS, ...AGE_STEPS.map(({ ms }) => ms)];

/** The app cannot run when a state grows old, so each later look is drawn now and handed over as a timeline. */
function timelineOf(source: WidgetSource): { date: Date; props: IosWidgetProps }[] {
  const links = new Map<string, string>();

  function linkTo(press: WidgetPress): string {
    const key = JSON.stringify(press);
    const link = links.get(key) ?? source.linkTo(press);
    links.set(key, link);
    return link;
  }

  return MOMENTS_MS.map((laterMs) => {
    const pictures: string[] = [];

    function convert(node: WidgetNode): IosNode {
      if (node.type === 'text') return node;
      if (node.type === 'glyph') {
        const picture = source.pictureOf(node);
        if (!pictures.includes(picture)) pictures.push(picture);
        return { type: 'picture', size: node.size, index: pictures.indexOf(picture) };
      }
      const { target, children, ...box } = node;
      return {
        ...box,
        children: children.map(convert),
        link: target && { url: linkTo(target.press), label: target.label },
      };
    }

    const looks = (size: WidgetSize): IosWidgetProps['medium'] => ({
      light: convert(source.draw(size, 'light', laterMs)),
      dark: convert(source.draw(size, 'dark', laterMs)),
    });
    // The props are kept in UserDefaults, which has no value for `undefined`.
    const props = JSON.parse(
      JSON.stringify({ medium: looks('medium'), large: looks('large'), pictures }),
    ) as IosWidgetProps;
    return { date: new Date(Date.now() + laterMs), props };
  });
}

export function startIosWidget(ready: Promise<WidgetSource>): void {
  const widget = createWidget(IOS_WIDGET, iosLayout);
  void ready.then((source) => keepDrawn(source, () => widget.updateTimeline(timelineOf(source))));
}
