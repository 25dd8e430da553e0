import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Canvas } from "../layout";

const MAX_ROW_HEIGHT = 220;

export type RowMetrics = { height: number; fontSize: number; crestSize: number };

type Props<Item> = {
  canvas: Canvas;
  items: readonly Item[];
  renderRow: (item: Item, metrics: RowMetrics) => ReactNode;
};

/** Divides the canvas among the rows, so that a few fill it as well as many do. */
export function RowStack<Item>({ canvas, items, renderRow }: Props<Item>): ReactElement {
  const gap = Math.min(10, Math.max(2, 36 / items.length));
  const height = Math.min(MAX_ROW_HEIGHT, (canvas.height + gap) / items.length - gap);
  const metrics = {
    height,
    fontSize: Math.min(26, 10 + height * 0.16),
    crestSize: Math.min(64, height * 0.76),
  };
  return (
    <View style={{ gap }}>
      {items.map((item, index) => (
        <View
          key={index}
          className="flex-row items-center justify-between overflow-hidden"
          style={{
            height,
            borderRadius: Math.min(14, height / 5),
            backgroundColor: canvas.theme.panel,
          }}
        >
          {renderRow(item, metrics)}
        </View>
      ))}
    </View>
  );
}
