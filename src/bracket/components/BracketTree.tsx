import type { Bracket, BracketNode } from "@copaviva/core/contract";
import { createRange } from "@copaviva/core/lib";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

type Props = {
  rounds: Bracket["rounds"];
  height: number;
  columnWidth: number;
  connectorWidth: number;
  lineColor: string;
  renderNode: (node: BracketNode) => ReactNode;
};

/** Joins each pair of nodes on the left to the node between them on the right. */
function buildConnectorPath(targetCount: number, width: number, height: number): string {
  const pitch = height / targetCount;
  return createRange(targetCount)
    .map((index) => {
      const centerY = (index + 0.5) * pitch;
      return `M0 ${centerY - pitch / 4}h${width / 2}v${pitch / 2}H0M${width / 2} ${centerY}H${width}`;
    })
    .join("");
}

export function BracketTree({
  rounds,
  height,
  columnWidth,
  connectorWidth,
  lineColor,
  renderNode,
}: Props): ReactElement {
  return (
    <View className="flex-row" style={{ height }}>
      {rounds.map(({ stage, nodes }, roundIndex) => (
        <Fragment key={stage}>
          {roundIndex > 0 && (
            <Svg aria-hidden width={connectorWidth} height={height}>
              <Path
                d={buildConnectorPath(nodes.length, connectorWidth, height)}
                fill="none"
                stroke={lineColor}
                strokeWidth={1.5}
              />
            </Svg>
          )}
          <View style={{ width: columnWidth }}>
            {nodes.map((node, index) => (
              <View key={index} className="flex-1 justify-center">
                {renderNode(node)}
              </View>
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}
